export { ScreenStack as default } from '@/features/shell';

export const unstable_settings = { anchor: 'welcome' };
