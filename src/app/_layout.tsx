export { AppShell as default } from '@/features/startup/app-shell';
export { CrashScreen as ErrorBoundary } from '@/features/startup/trouble-screen';
