export { CrashScreen as ErrorBoundary } from '../features/shell/crash-screen';
export { RootLayout as default } from '../features/shell/root-layout';

// Puts the tabs under a screen that a link opens, so that Back leads to the feed.
export const unstable_settings = { anchor: '(tabs)' };
