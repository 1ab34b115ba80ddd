export { AppearanceScreen } from './AppearanceScreen';
export { LanguageScreen } from './LanguageScreen';
