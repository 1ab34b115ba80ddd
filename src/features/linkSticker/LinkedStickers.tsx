import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { api, type Sticker, useListStickersQuery, useRevokeStickerMutation } from '@/api';
import { Button, ConfirmDialog, LinkRow, Panel, Row, Section, showResultToast } from '@/components';
import { formatShortCode } from '@/features/vehicles';
import { useTranslation } from '@/locales';

// Regenerating a vehicle's code revokes its stickers.
api.enhanceEndpoints({ endpoints: { listStickers: { providesTags: ['stickers', 'vehicles'] } } });

/** The stickers of a vehicle that the user manages. */
export function LinkedStickers({ vehicleId }: { vehicleId: string }): ReactElement {
  const { t, format } = useTranslation();
  const query = useListStickersQuery({ vehicleId });
  const [revokeSticker, { isLoading: isRevoking }] = useRevokeStickerMutation();
  const [target, setTarget] = useState<Sticker>();

  async function revokeTarget({ id }: Sticker): Promise<void> {
    const { error } = await revokeSticker({ stickerId: id });
    setTarget(undefined);
    showResultToast(error, t('linkSticker.list.revoked'));
  }

  return (
    <Section title={t('linkSticker.list.title')}>
      <Panel>
        {query.currentData?.items.map((sticker) => {
          const code = formatShortCode(sticker.shortCode);
          return (
            <Row
              key={sticker.id}
              icon="qrcode"
              emphasis="medium"
              label={code}
              description={t('linkSticker.list.linkedOn', { date: format.date(sticker.linkedAt) })}
              accessory={
                <Button
                  compact
                  variant="secondary"
                  label={t('linkSticker.list.revoke')}
                  accessibilityLabel={t('linkSticker.list.revokeLabel', { code })}
                  onPress={() => setTarget(sticker)}
                />
              }
            />
          );
        })}
        {query.isError && !query.currentData && (
          <Row
            icon="refresh"
            label={t('common.loadFailed')}
            description={t('common.retry')}
            onPress={query.refetch}
          />
        )}
        <LinkRow
          icon="link-variant-plus"
          label={t('linkSticker.list.add')}
          loading={query.isLoading}
          onPress={() => router.push({ pathname: '/link-sticker', params: { vehicleId } })}
        />
      </Panel>
      {target && (
        <ConfirmDialog
          visible
          destructive
          title={t('linkSticker.list.confirmTitle', { code: formatShortCode(target.shortCode) })}
          message={t('linkSticker.list.confirmMessage')}
          confirmLabel={t('linkSticker.list.confirm')}
          loading={isRevoking}
          onConfirm={() => revokeTarget(target)}
          onCancel={() => setTarget(undefined)}
        />
      )}
    </Section>
  );
}
