import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { string } from 'yup';

import { getErrorCode } from '@/api';
import { Banner, Button, IconButton, Panel, Screen, TextField, useRequestForm } from '@/components';
import { useTranslation } from '@/locales';
import { useServices } from '@/services';
import type { CameraState } from '@/services/camera/types';

import { RefusalBanner } from './RefusalBanner';
import { StickerCard } from './StickerCard';
import { useStickerCheck } from './useStickerCheck';

const EXAMPLE_SHORT_CODE = '7K4M-Q2XD';
const TYPING_ERROR_CODES: unknown[] = ['sticker_code_invalid', 'sticker_not_found'];

interface CodeEntryProps {
  access: CameraState['access'];
  /** Called on each edit, so that the form stays if the camera becomes available. */
  onType: () => void;
  onScan: () => void;
}

export function CodeEntry({ access, onType, onScan }: CodeEntryProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const checkSticker = useStickerCheck();
  const canScan = access === 'granted' || access === 'undetermined';

  const { form, error, setError } = useRequestForm<{ stickerCode: string }>({
    initialValues: { stickerCode: '' },
    fieldSchemas: { stickerCode: string().trim().required(t('common.field.required')) },
    sendRequest: ({ stickerCode }) => checkSticker(stickerCode),
    getErrorField: (refusal) =>
      TYPING_ERROR_CODES.includes(getErrorCode(refusal)) ? 'stickerCode' : undefined,
  });

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('linkSticker.title')}
        actions={
          canScan && (
            <IconButton icon="qrcode-scan" label={t('linkSticker.type.scan')} onPress={onScan} />
          )
        }
        footer={
          <>
            {error !== undefined && <RefusalBanner error={error} />}
            <Button
              label={t('common.continue')}
              loading={form.isSubmitting}
              onPress={form.submitForm}
            />
          </>
        }
      >
        {!canScan && (
          <Banner
            icon="camera-off-outline"
            message={t(`linkSticker.type.${access}`)}
            action={
              access === 'denied'
                ? { label: t('common.openSettings'), onPress: camera.openSettings }
                : undefined
            }
          />
        )}
        <StickerCard shortCode={EXAMPLE_SHORT_CODE} caption={t('linkSticker.type.location')} />
        <Panel>
          <TextField
            name="stickerCode"
            label={t('linkSticker.type.label')}
            hint={t('linkSticker.type.hint')}
            placeholder="XXXX-XXXX"
            autoFocus={canScan}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onChangeText={() => {
              setError(undefined);
              onType();
            }}
          />
        </Panel>
      </Screen>
    </FormikProvider>
  );
}
