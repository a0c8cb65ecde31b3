export { SectionTabs as default } from '@/components/navigation/SectionTabs';
