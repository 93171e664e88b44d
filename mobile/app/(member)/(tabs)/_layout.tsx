export { SectionTabs as default } from '@/navigation/SectionTabs';
