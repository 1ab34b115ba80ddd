import { openURL } from 'expo-linking';

import { useTranslation } from '@/locales';
import { useServices } from '@/services';

/** Returns the function that opens the privacy page, in the app's language, in the browser. */
export function usePrivacyLink(): () => void {
  const { language } = useTranslation();
  const { apiUrl } = useServices();
  return () => void openURL(`${apiUrl}/privacy?lang=${language}`);
}
