import { type ReactElement, useState } from 'react';

import {
  type SignedInDevice,
  useRevokeOtherSessionsMutation,
  useRevokeSessionMutation,
} from '@/api';
import {
  Badge,
  Button,
  ConfirmDialog,
  IconButton,
  IconDisc,
  ListScreen,
  PanelSlice,
  Row,
  showResultToast,
  usePagedList,
} from '@/components';
import { type Translate, useTranslation } from '@/locales';

import { useListSessionPagesInfiniteQuery } from './listQueries';

const PLATFORM_ICONS = { ios: 'apple', android: 'android' } as const;

function getDeviceName(t: Translate, device: SignedInDevice): string {
  return device.name ?? t('account.devices.unnamed');
}

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const list = usePagedList(useListSessionPagesInfiniteQuery());
  const [revokeSession, revocation] = useRevokeSessionMutation();
  const [revokeOtherSessions, bulkRevocation] = useRevokeOtherSessionsMutation();
  const [target, setTarget] = useState<SignedInDevice | 'others'>();
  const devices = [...list.data].sort(
    (first, second) => Number(second.isCurrent) - Number(first.isCurrent),
  );

  async function signOutTarget(): Promise<void> {
    const { error } = await (typeof target === 'object'
      ? revokeSession({ sessionId: target.id })
      : revokeOtherSessions());
    setTarget(undefined);
    showResultToast(error, t('account.devices.signedOut'));
  }

  return (
    <ListScreen
      title={t('account.devices.title')}
      {...list}
      data={devices}
      renderItem={({ item, index }) => (
        <PanelSlice isFirst={index === 0} isLast={index === devices.length - 1}>
          <DeviceRow device={item} onSignOut={() => setTarget(item)} />
        </PanelSlice>
      )}
      // The current session is always listed.
      empty={null}
      note={t('account.devices.note')}
      footer={
        devices.length > 1 && (
          <Button
            label={t('account.devices.signOutOthers')}
            variant="secondary"
            onPress={() => setTarget('others')}
          />
        )
      }
    >
      <ConfirmDialog
        visible={target !== undefined}
        icon="logout"
        title={
          typeof target === 'object'
            ? t('account.devices.confirmOne', { name: getDeviceName(t, target) })
            : t('account.devices.confirmOthers')
        }
        message={t('account.devices.confirmMessage')}
        confirmLabel={t('account.devices.confirmAction')}
        loading={revocation.isLoading || bulkRevocation.isLoading}
        onConfirm={signOutTarget}
        onCancel={() => setTarget(undefined)}
      />
    </ListScreen>
  );
}

interface DeviceRowProps {
  device: SignedInDevice;
  onSignOut(): void;
}

function DeviceRow({ device, onSignOut }: DeviceRowProps): ReactElement {
  const { t, format } = useTranslation();
  const name = getDeviceName(t, device);
  const platform = device.pushPlatform;
  return (
    <Row
      leading={<IconDisc icon={platform ? PLATFORM_ICONS[platform] : 'cellphone'} />}
      label={name}
      emphasis="medium"
      description={
        device.isCurrent
          ? t('account.devices.current')
          : t('account.devices.lastUsed', { date: format.date(device.lastUsedAt) })
      }
      trailing={
        !device.isCurrent && (
          <IconButton
            icon="logout"
            variant="plain"
            label={t('account.devices.signOut', { name })}
            onPress={onSignOut}
          />
        )
      }
    >
      {!platform && (
        <Badge tone="warning" icon="bell-off-outline" label={t('account.devices.noPush')} />
      )}
    </Row>
  );
}
