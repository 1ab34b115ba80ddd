import { useLocales } from 'expo-localization';
import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';

import { createFormatter, type Formatter } from './format';
import {
  activateLanguage,
  createTranslator,
  type Language,
  type LanguageSetting,
  resolveLanguage,
  type Translate,
} from './translate';
import { useDeviceCalendar } from './useDeviceCalendar';

interface Translation {
  language: Language;
  t: Translate;
  format: Formatter;
}

const LocaleContext = createContext<Translation>({
  language: 'en',
  t: createTranslator('en'),
  format: createFormatter('en'),
});

interface LocaleProviderProps {
  language: LanguageSetting;
  children: ReactNode;
}

export function LocaleProvider({ language, children }: LocaleProviderProps): ReactElement {
  const locales = useLocales();
  const calendar = useDeviceCalendar();
  const translation = useMemo(() => {
    const resolvedLanguage = resolveLanguage(language, locales);
    // Not an effect: children call the module-level `t` during this same render.
    activateLanguage(resolvedLanguage);
    return {
      language: resolvedLanguage,
      t: createTranslator(resolvedLanguage),
      format: createFormatter(resolvedLanguage, { locales, calendar }),
    };
  }, [language, locales, calendar]);
  return <LocaleContext value={translation}>{children}</LocaleContext>;
}

export function useTranslation(): Translation {
  return use(LocaleContext);
}
