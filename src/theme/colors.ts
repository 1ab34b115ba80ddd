export const lightColors = {
  background: '#F2F2F7',
  surface: '#FCF8F5',
  fill: '#F1E7DF',
  border: 'rgba(0, 0, 0, 0.08)',
  text: '#3F352D',
  textSecondary: '#6B5E54',
  icon: '#7A5848',
  primary: '#B5421A',
  onPrimary: '#FFFFFF',
  error: '#B3261E',
  success: '#1E6B45',
  warning: '#8A5300',
  /** Text on an area filled with `text`, `icon`, `error`, `success` or `warning`. */
  inverse: '#FFFFFF',
  /** The track of a switch that is off, and an empty checkbox. */
  control: '#94877E',
  scrim: 'rgba(20, 14, 10, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#121212',
  surface: '#252224',
  fill: '#383234',
  border: 'rgba(255, 255, 255, 0.15)',
  text: '#FFFFFF',
  textSecondary: '#BDB3AD',
  icon: '#FFFFFF',
  primary: '#FFA726',
  onPrimary: '#21160C',
  error: '#FF8A85',
  success: '#7AD3A0',
  warning: '#FFCF70',
  inverse: '#121212',
  control: '#7D7470',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Colours that are the same in both appearances: cards, QR codes and print. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  ink: '#2A221C',
  red: '#C62828',
  cardBorder: 'rgba(255, 255, 255, 0.18)',
  /** Darkens a gradient behind secondary content. */
  cardShade: 'rgba(0, 0, 0, 0.16)',
};

export interface Gradient {
  stops: readonly [string, string];
  foreground: string;
}

function createGradient(start: string, end: string, foreground = fixedColors.white): Gradient {
  return { stops: [start, end], foreground };
}

export const gradients = {
  blue: createGradient('#1D4690', '#356DBD'),
  red: createGradient('#8E1F24', '#C43D38'),
  green: createGradient('#17563F', '#2C7D5B'),
  orange: createGradient('#9A3A10', '#BF5419'),
  purple: createGradient('#4B3580', '#765BB0'),
  teal: createGradient('#14545A', '#277A7F'),
  black: createGradient('#1C1C20', '#44444C'),
  grey: createGradient('#4A5059', '#6C737E'),
  brown: createGradient('#56392B', '#87624F'),
  white: createGradient('#FFFFFF', '#E6E1DB', fixedColors.ink),
  silver: createGradient('#E3E6EA', '#B9BFC8', fixedColors.ink),
  yellow: createGradient('#FFDD66', '#F2B62E', fixedColors.ink),
};

export type GradientName = keyof typeof gradients;

export function getVehicleGradient(colour: GradientName | null | undefined): Gradient {
  return gradients[colour ?? 'orange'];
}

/** `gradient` is for a card about the category; `color` is behind its white glyph. */
export const categoryStyles = {
  headlights_on: {
    icon: 'car-light-dimmed',
    color: '#A36200',
    gradient: createGradient('#744500', '#A36200'),
  },
  window_open: {
    icon: 'car-window',
    color: '#1F6FB2',
    gradient: createGradient('#154E7E', '#1F6FB2'),
  },
  door_open: { icon: 'car-door', color: '#6B4FB3', gradient: gradients.purple },
  bad_parking: { icon: 'parking', color: '#1B7468', gradient: gradients.teal },
  flat_tyre: { icon: 'car-tire-alert', color: '#555E6B', gradient: gradients.grey },
  vehicle_damage: { icon: 'car-wrench', color: '#B5421A', gradient: gradients.orange },
  alarm_sounding: {
    icon: 'bell-ring',
    color: '#A8327A',
    gradient: createGradient('#772256', '#A8327A'),
  },
  emergency: { icon: 'alarm-light', color: fixedColors.red, gradient: gradients.red },
} as const;

export type CategoryName = keyof typeof categoryStyles;

export const CATEGORY_NAMES = Object.keys(categoryStyles) as CategoryName[];
