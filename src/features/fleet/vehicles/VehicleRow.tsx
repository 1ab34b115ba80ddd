import { memo, type ReactElement } from 'react';

import type { FleetVehicle } from '@/api';
import { Badge, CheckRow, haptics, Icon, Row } from '@/components';
import { getUnreadLabel, VehicleDisc } from '@/features/vehicles';
import { useTranslation } from '@/locales';

import { getPersonName, PendingBadge } from '../common/people';

interface VehicleRowProps {
  vehicle: FleetVehicle;
  /** Undefined outside a selection. */
  isSelected: boolean | undefined;
  onToggle: (vehicleId: string) => void;
  onPress: (vehicle: FleetVehicle) => void;
}

function VehicleRowContent({
  vehicle,
  isSelected,
  onToggle,
  onPress,
}: VehicleRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, nickname, plate, colour, driver } = vehicle;
  const unreadLabel = getUnreadLabel(t, vehicle);
  const driverLabel = driver ? getPersonName(driver) : t('fleet.vehicles.noDriver');
  const pendingDriver = driver && driver.status !== 'active' ? driver : undefined;
  const row = {
    label: nickname,
    emphasis: 'medium',
    description: [plate, driverLabel].filter(Boolean).join(' · '),
    leading: <VehicleDisc colour={colour} />,
    accessory: unreadLabel && <Badge tone="primary" icon="bell" label={unreadLabel} />,
    children: pendingDriver && <PendingBadge person={pendingDriver} />,
  } as const;

  if (isSelected !== undefined) {
    return <CheckRow {...row} checked={isSelected} onChange={() => onToggle(id)} />;
  }
  return (
    <Row
      {...row}
      trailing={<Icon name="dots-vertical" />}
      accessibilityHint={t('common.moreActions')}
      onPress={() => onPress(vehicle)}
      onLongPress={() => {
        haptics.impact();
        onToggle(id);
      }}
    />
  );
}

export const VehicleRow = memo(VehicleRowContent);
