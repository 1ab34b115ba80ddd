export { RootLayout as default } from '@/features/shell';
export { RenderErrorScreen as ErrorBoundary } from '@/features/system';
