import { getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';

import { messages } from './messages';

export const LANGUAGES = ['en', 'es', 'de', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguageSetting = Language | 'system';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
};

type KeyPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPaths<typeof messages.en>;
export type Translate = (key: TranslationKey, params?: Record<string, unknown>) => string;

const i18n = new I18n(messages, { defaultLocale: 'en', enableFallback: true });

i18n.pluralization.register('fr', (_i18n, count) => [count < 2 ? 'one' : 'other']);

// The default interpolation rescans substituted values, so it would expand "{{count}}" in a nickname.
i18n.interpolate = ({ placeholder }, message, params) =>
  message.replace(placeholder, (match, name: string) => String(params[name] ?? match));

/** Resolves 'system' to the first supported device language, or English. */
export function resolveLanguage(setting: LanguageSetting, locales = getLocales()): Language {
  const candidates = [setting, ...locales.map((locale) => locale.languageCode)];
  return candidates.find((code): code is Language => LANGUAGES.includes(code as Language)) ?? 'en';
}

export function createTranslator(language: Language): Translate {
  return (key, params) => i18n.t(key, { ...params, locale: language });
}

/** Sets the language of `t`. LocaleProvider calls it; a background task must call it itself. */
export function activateLanguage(language: Language): void {
  i18n.locale = language;
}

/** Translates outside React. Components use `useTranslation`, which re-renders on a change. */
export const t: Translate = (key, params) => i18n.t(key, params);

export function isTranslationKey(key: string): key is TranslationKey {
  return i18n.get(key) !== undefined;
}
