export { ErrorScreen as ErrorBoundary } from '@/features/shell/FaultScreens';
export { RootLayout as default } from '@/features/shell/RootLayout';

// A deep link opens on top of the Board, so that Back leads there.
export const unstable_settings = { anchor: '(tabs)' };
