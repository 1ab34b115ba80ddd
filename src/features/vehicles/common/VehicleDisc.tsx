import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Vehicle } from '@/api';
import { Icon, type IconName } from '@/components';
import { getVehicleGradient, radii, useTheme } from '@/theme';

interface VehicleDiscProps {
  colour: Vehicle['colour'] | undefined;
  size?: number;
  icon?: IconName;
}

export function VehicleDisc({
  colour,
  size = 40,
  icon = 'car-side',
}: VehicleDiscProps): ReactElement {
  const { colors } = useTheme();
  const { stops, foreground } = getVehicleGradient(colour);
  return (
    <LinearGradient
      colors={stops}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.disc, { width: size, height: size, borderColor: colors.border }]}
    >
      <Icon name={icon} size={Math.round(size * 0.6)} color={foreground} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
