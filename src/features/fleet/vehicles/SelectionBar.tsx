import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button } from '@/components';
import { useTranslation } from '@/locales';
import { spacing } from '@/theme';

import { useAssignment } from './useAssignment';
import type { Selection } from './useSelection';
import type { FleetProps } from '../common/FleetScope';
import { useFileSharing } from '../files/useFileSharing';

const MAX_SELECTION_SIZE = 5000;

export function SelectionBar({
  fleet,
  selection,
}: FleetProps & { selection: Selection }): ReactElement {
  const { t, format } = useTranslation();
  const assignment = useAssignment(fleet, selection.end);
  const { shareCodes, isSharing } = useFileSharing(fleet);
  const vehicleIds = [...selection.ids];
  const count = vehicleIds.length;
  const isDisabled = count === 0 || count > MAX_SELECTION_SIZE;

  return (
    <>
      {count > MAX_SELECTION_SIZE && (
        <Banner
          tone="warning"
          message={t('fleet.selection.tooMany', { limit: format.number(MAX_SELECTION_SIZE) })}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={t('fleet.selection.print')}
          variant="secondary"
          disabled={isDisabled}
          loading={isSharing}
          style={styles.button}
          onPress={() => shareCodes(vehicleIds)}
        />
        <Button
          label={t('fleet.assign.title')}
          disabled={isDisabled}
          style={styles.button}
          onPress={() =>
            assignment.start({ vehicleIds, label: t('recipients.vehicleCount', { count }) })
          }
        />
      </View>
      {assignment.overlays}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
