export { ProgramScreen as default } from '@/components/programs/ProgramScreen';
