export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { tile: 8, card: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, button: 50, row: 56, fab: 56, icon: 22 };

export const shadows = {
  card: '0 4px 10px rgba(0, 0, 0, 0.14)',
  floating: '0 4px 12px rgba(0, 0, 0, 0.28)',
  control: '0 1px 3px rgba(0, 0, 0, 0.18)',
};

/** Durations are in milliseconds. Reanimated skips them when the system reduces motion. */
export const motion = {
  pressScale: 0.95,
  cardPressScale: 0.98,
  pressDuration: 100,
  fabDuration: 200,
  fabStagger: 50,
  overlayDuration: 300,
};
