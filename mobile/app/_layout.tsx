export { CrashScreen as ErrorBoundary } from '../components/navigation/crash-screen';
export { RootLayout as default } from '../components/navigation/root-layout';
