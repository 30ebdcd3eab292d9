export { CrashScreen as ErrorBoundary } from '@/screens/root/CrashScreen';
export { RootLayout as default } from '@/screens/root/RootLayout';
