import { router } from 'expo-router';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { string } from 'yup';

import { api, useAcceptInviteMutation } from '@/api';
import { Button, Panel, Section, showToast, TextField, useRequestForm } from '@/components';
import { useTranslation } from '@/locales';
import { typography } from '@/theme';

api.enhanceEndpoints({
  endpoints: {
    acceptInvite: { invalidatesTags: ['memberships', 'account', 'vehicles', 'alerts', 'fleet'] },
  },
});

const CODE_LENGTH = 12;

/** Accepts a pasted invite link as well as a code with any case and spacing. */
function extractCode(text = ''): string {
  return (/\/invite\/([\w-]+)/.exec(text)?.[1] ?? text).replace(/[^a-z0-9]/gi, '');
}

export function InviteCodeForm({ initialCode }: { initialCode: string }): ReactElement {
  const { t } = useTranslation();
  const [acceptInvite] = useAcceptInviteMutation();
  const { form: formik } = useRequestForm({
    initialValues: { code: initialCode },
    fieldSchemas: {
      code: string().test(
        'length',
        t('invites.form.wrongLength', { length: CODE_LENGTH }),
        (text) => extractCode(text).length === CODE_LENGTH,
      ),
    },
    getErrorField: () => 'code' as const,
    async sendRequest({ code }): Promise<void> {
      const data = await acceptInvite({ inviteAcceptance: { code: extractCode(code) } }).unwrap();
      formik.resetForm({ values: { code: '' } });
      showToast(t('invites.form.accepted'));
      if (data.role !== 'recipient' && !data.paused) router.replace('/fleet');
    },
  });

  return (
    <FormikProvider value={formik}>
      <Section title={t('invites.form.title')}>
        <Panel>
          <TextField
            name="code"
            label={t('invites.form.code')}
            hint={t('invites.form.hint')}
            placeholder="XXXX-XXXX-XXXX"
            autoCapitalize="characters"
            autoComplete="one-time-code"
            autoCorrect={false}
            returnKeyType="go"
            style={typography.code}
          />
        </Panel>
        <Button
          label={t('invites.form.accept')}
          loading={formik.isSubmitting}
          onPress={formik.submitForm}
        />
      </Section>
    </FormikProvider>
  );
}
