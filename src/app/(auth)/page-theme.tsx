export { PageThemeScreen as default } from '@/features/pageTheme/PageThemeScreen';
