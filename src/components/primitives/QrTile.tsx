import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { fixedColors, radii } from '@/theme';

interface QrTileProps {
  value: string;
  /** The tile's side, quiet zone included. */
  size: number;
  /** Omit for a decorative tile. */
  label?: string;
}

/** Leaves four modules of quiet zone around the 33 modules of a typical scanner URL. */
const CODE_SCALE = 33 / 41;

export const QrTile = memo(function QrTile({ value, size, label }: QrTileProps): ReactElement {
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      aria-label={label}
      role="img"
      style={[styles.tile, { width: size, height: size }]}
    >
      <QRCode value={value} size={Math.floor(size * CODE_SCALE)} />
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: fixedColors.white,
  },
});
