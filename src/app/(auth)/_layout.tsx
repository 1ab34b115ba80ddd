export { SignedInLayout as default } from '@/features/shell';

// A screen that a link or a notification opens has the home screen behind it.
export const unstable_settings = { anchor: 'index' };
