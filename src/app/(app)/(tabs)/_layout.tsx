export { MainTabs as default } from '@/features/startup/main-tabs';
