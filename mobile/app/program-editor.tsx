export { ProgramEditorScreen as default } from '@/components/programs/ProgramEditorScreen';
