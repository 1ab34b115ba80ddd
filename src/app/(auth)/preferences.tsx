export { PreferencesScreen as default } from '@/features/preferences/PreferencesScreen';
