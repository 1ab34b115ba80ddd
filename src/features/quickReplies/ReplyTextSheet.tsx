import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';

import { getErrorMessage } from '@/api';
import { Button, createTextSchema, haptics, Panel, Sheet, TextField } from '@/components';
import { useTranslation } from '@/locales';

const MAX_REPLY_LENGTH = 100;

interface ReplyTextSheetProps {
  title: string;
  initialText: string;
  /** If it rejects, the sheet stays open with the text and the cause. */
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
}

export function ReplyTextSheet({
  title,
  initialText,
  onSave,
  onClose,
}: ReplyTextSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Formik
      initialValues={{ text: initialText }}
      validationSchema={object({
        text: createTextSchema(t, MAX_REPLY_LENGTH).required(t('quickReplies.form.required')),
      })}
      onSubmit={async ({ text }, { setFieldError }) => {
        try {
          await onSave(text);
          haptics.success();
          onClose();
        } catch (error) {
          setFieldError('text', getErrorMessage(error));
        }
      }}
    >
      {({ dirty, isSubmitting, submitForm }) => (
        <Sheet visible title={title} isDirty={dirty} onClose={onClose}>
          <Panel>
            <TextField
              autoFocus
              multiline
              isPublic
              name="text"
              label={t('quickReplies.form.label')}
              limit={MAX_REPLY_LENGTH}
              returnKeyType="go"
            />
          </Panel>
          <Button label={t('common.save')} loading={isSubmitting} onPress={submitForm} />
        </Sheet>
      )}
    </Formik>
  );
}
