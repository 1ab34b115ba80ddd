import { memo, type ReactElement, useId } from 'react';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';

import type { Artwork, ArtworkLayer, StickerPalette } from '@/api';
import { useTheme } from '@/theme';

const EDGE_WIDTH_MM = 0.4;

interface LayerProps {
  layer: ArtworkLayer;
  palette: StickerPalette;
}

const Layer = memo(function Layer({ layer, palette }: LayerProps): ReactElement {
  const { path, paint, strokeWidth, transform } = layer;
  const colour = palette.colours[paint];
  return (
    <Path
      d={path}
      transform={transform ?? undefined}
      fill={strokeWidth ? 'none' : colour}
      stroke={strokeWidth ? colour : undefined}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

export interface StickerArtworkProps {
  artwork: Artwork;
  palette: StickerPalette;
  labelLayer?: ArtworkLayer;
}

/** Draws the server's layers, which are also the print PDF's, as large as the parent allows. */
export const StickerArtwork = memo(function StickerArtwork({
  artwork: { width, height, cutPath, layers },
  palette,
  labelLayer,
}: StickerArtworkProps): ReactElement {
  const { colors } = useTheme();
  const clipId = useId();
  const margin = EDGE_WIDTH_MM;
  const viewBox = [-margin, -margin, width + 2 * margin, height + 2 * margin].join(' ');
  return (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={cutPath} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        {layers.map((layer, index) => (
          <Layer key={index} layer={layer} palette={palette} />
        ))}
        {labelLayer && <Layer layer={labelLayer} palette={palette} />}
      </G>
      {/* Without an edge, a white or black sticker would merge with the page. */}
      <Path d={cutPath} fill="none" stroke={colors.border} strokeWidth={EDGE_WIDTH_MM} />
    </Svg>
  );
});
