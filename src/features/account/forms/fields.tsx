import type { ReactElement } from 'react';
import { string, type StringSchema } from 'yup';

import { PasswordField, TextField } from '@/components';
import { MIN_PASSWORD_LENGTH } from '@/features/welcome';
import { type Translate, useTranslation } from '@/locales';
import { typography } from '@/theme';

const CODE_LENGTH = 8;

interface FieldProps {
  returnKeyType: 'next' | 'go';
}

/** The server ignores case and separators, so only the number of characters is checked here. */
export function createCodeSchema(t: Translate): StringSchema {
  return string().test(
    'length',
    t('account.code.wrongLength', { length: CODE_LENGTH }),
    (code = '') => code.replace(/[^a-z0-9]/gi, '').length === CODE_LENGTH,
  );
}

export function CodeField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="code"
      label={t('account.code.label')}
      placeholder="XXXX-XXXX"
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      style={typography.code}
      {...props}
    />
  );
}

export function CurrentPasswordField(props: FieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      name="currentPassword"
      label={t('account.password.current')}
      autoComplete="current-password"
      {...props}
    />
  );
}

export function NewPasswordField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      name={name}
      label={t('account.password.new')}
      hint={t('welcome.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      returnKeyType="go"
    />
  );
}
