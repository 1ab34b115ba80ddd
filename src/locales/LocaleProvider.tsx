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

interface Translation {
  language: Language;
  t: Translate;
  format: Formatter;
}

function createTranslation(language: Language): Translation {
  return { language, t: createTranslator(language), format: createFormatter(language) };
}

const LocaleContext = createContext(createTranslation('en'));

interface LocaleProviderProps {
  language: LanguageSetting;
  children: ReactNode;
}

export function LocaleProvider({ language, children }: LocaleProviderProps): ReactElement {
  const resolvedLanguage = resolveLanguage(language, useLocales());
  const translation = useMemo(() => {
    // Not an effect: children call the module-level `t` during this same render.
    activateLanguage(resolvedLanguage);
    return createTranslation(resolvedLanguage);
  }, [resolvedLanguage]);
  return <LocaleContext value={translation}>{children}</LocaleContext>;
}

export function useTranslation(): Translation {
  return use(LocaleContext);
}
