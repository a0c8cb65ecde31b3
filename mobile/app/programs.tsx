export { ProgramsScreen as default } from '@/components/programs/ProgramsScreen';
