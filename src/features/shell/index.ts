export { RootLayout } from './RootLayout';
export { ScreenStack } from './ScreenStack';
export { SignedInLayout } from './SignedInLayout';
