import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Illustration, Panel, Row, Sheet, useIsShortWindow } from '@/components';
import { useVehicleList } from '@/features/vehicles';
import { useTranslation } from '@/locales';
import { pushExplanationSeen, requestPushPermission, useAppDispatch } from '@/store';
import { spacing } from '@/theme';

/** Explains the system's dialog beforehand, once there is a vehicle that can be alerted about. */
export function PermissionSheet(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasVehicle = useVehicleList().vehicles.length > 0;
  const isShortWindow = useIsShortWindow();
  const close = (): void => void dispatch(pushExplanationSeen());

  return (
    <Sheet visible={hasVehicle} title={t('notifications.explanation.title')} onClose={close}>
      {!isShortWindow && <Illustration icon="bell-ring" colour="orange" />}
      <Panel>
        <Row icon="flash-outline" label={t('notifications.explanation.instant')} />
        <Row icon="alarm-light-outline" label={t('notifications.explanation.siren')} />
        <Row icon="message-reply-text-outline" label={t('notifications.explanation.reply')} />
      </Panel>
      <View style={styles.buttons}>
        <Button
          label={t('notifications.turnOn')}
          onPress={() => {
            close();
            void dispatch(requestPushPermission());
          }}
        />
        <Button label={t('notifications.explanation.later')} variant="text" onPress={close} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.xs } });
