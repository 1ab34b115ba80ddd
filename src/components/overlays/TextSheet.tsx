import { FormikProvider } from 'formik';
import type { ComponentProps, ReactElement } from 'react';

import { useTranslation } from '@/locales';

import { Sheet } from './Sheet';
import { Button } from '../buttons/Button';
import { createTextSchema } from '../inputs/createTextSchema';
import { TextField } from '../inputs/TextField';
import { useRequestForm } from '../inputs/useRequestForm';
import { Panel } from '../panels/Panel';

interface TextSheetProps extends Omit<ComponentProps<typeof TextField>, 'name'> {
  title: string;
  initialText: string;
  limit: number;
  requiredMessage: string;
  /** If it rejects, the sheet stays open with the text and the cause. */
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
}

/** Edits one required text. It is open while it is mounted. */
export function TextSheet({
  title,
  initialText,
  requiredMessage,
  onSave,
  onClose,
  ...field
}: TextSheetProps): ReactElement {
  const { t } = useTranslation();
  const { form } = useRequestForm<{ text: string }>({
    initialValues: { text: initialText },
    fieldSchemas: { text: createTextSchema(t, field.limit).required(requiredMessage) },
    sendRequest: ({ text }) => onSave(text).then(onClose),
    getErrorField: () => 'text',
  });
  return (
    <FormikProvider value={form}>
      <Sheet visible title={title} isDirty={form.dirty} onClose={onClose}>
        <Panel>
          <TextField autoFocus name="text" returnKeyType="go" {...field} />
        </Panel>
        <Button label={t('common.save')} loading={form.isSubmitting} onPress={form.submitForm} />
      </Sheet>
    </FormikProvider>
  );
}
