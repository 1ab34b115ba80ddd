import type { TextInputProps } from 'react-native';
import { string, type StringSchema } from 'yup';

import { createTextSchema } from '@/components';
import type { Translate } from '@/locales';
import { countCharacters } from '@/utils/characters';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_NAME_LENGTH = 60;
const MAX_EMAIL_LENGTH = 254;
// Yup's e-mail rule refuses non-ASCII addresses, which the server accepts.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export const EMAIL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  inputMode: 'email',
} satisfies TextInputProps;

export function createNameSchema(t: Translate): StringSchema {
  return createTextSchema(t, MAX_NAME_LENGTH).required(t('welcome.nameRequired'));
}

export function createEmailSchema(t: Translate): StringSchema {
  return createTextSchema(t, MAX_EMAIL_LENGTH)
    .required(t('welcome.emailRequired'))
    .matches(EMAIL_PATTERN, { message: t('welcome.emailInvalid'), excludeEmptyString: true });
}

/** A password is never trimmed: its spaces count. */
export function createPasswordSchema(t: Translate, minLength = 1): StringSchema {
  const tooShortMessage =
    minLength > 1
      ? t('welcome.passwordTooShort', { limit: minLength })
      : t('welcome.passwordRequired');
  return string()
    .test('min', tooShortMessage, (password = '') => countCharacters(password) >= minLength)
    .test(
      'max',
      t('common.field.tooLong', { limit: MAX_PASSWORD_LENGTH }),
      (password = '') => countCharacters(password) <= MAX_PASSWORD_LENGTH,
    );
}

export function createNewPasswordSchema(t: Translate): StringSchema {
  return createPasswordSchema(t, MIN_PASSWORD_LENGTH);
}
