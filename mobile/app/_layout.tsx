export { AppRoot as default } from '@/components/navigation/AppRoot';
