import { create } from 'qrcode';

const QUIET_ZONE_MODULES = 4;

/** Returns a vector QR code with its quiet zone. Level Q survives glare and fading. */
export function createQrSvg(text: string): string {
  const { size, data } = create(text, { errorCorrectionLevel: 'Q' }).modules;
  const path = Array.from(data, (isDark, index) =>
    isDark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  ).join('');
  const side = size + 2 * QUIET_ZONE_MODULES;
  const viewBox = `${-QUIET_ZONE_MODULES} ${-QUIET_ZONE_MODULES} ${side} ${side}`;
  return `<svg viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
}
