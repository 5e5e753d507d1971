// Colour tokens. Text tokens have a contrast of at least 4.5:1 on the canvas and on their tints.

const sharedColors = {
  markerMoving: '#1E9E48',
  markerIdle: '#D97A00',
  markerOffline: '#8E8E93',
  markerOutline: '#FFFFFF',
  brand: '#0761E0',
  white: '#FFFFFF',
  black: '#111114',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  accent: '#0761E0',
  accentTint: '#E8F1FE',
  onAccent: '#FFFFFF',
  canvas: '#FCFCFC',
  surfaceMuted: '#F2F2F7',
  surfaceRaised: '#FFFFFF',
  surfaceFloating: '#FFFFFF',
  surfacePressed: '#EBEBF0',
  surfaceInverse: '#26262A',
  onInverse: '#FFFFFF',
  accentOnInverse: '#8CC2FF',
  textPrimary: '#111114',
  textSecondary: '#66666C',
  separator: '#E5E5EA',
  outline: '#C7C7CC',
  positive: '#187A36',
  positiveTint: '#E5F6EA',
  caution: '#A15200',
  cautionTint: '#FFF1DE',
  critical: '#C9241B',
  criticalTint: '#FFEBEA',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  accent: '#5AA7FF',
  accentTint: '#16304F',
  onAccent: '#06162B',
  canvas: '#1C1C1E',
  surfaceMuted: '#2C2C2E',
  surfaceRaised: '#3A3A3C',
  surfaceFloating: '#38383B',
  surfacePressed: '#343437',
  surfaceInverse: '#F2F2F7',
  onInverse: '#111114',
  accentOnInverse: '#0761E0',
  textPrimary: '#FFFFFF',
  textSecondary: '#A9A9B0',
  separator: '#3A3A3C',
  outline: '#636366',
  positive: '#4CDB73',
  positiveTint: '#17351F',
  caution: '#FFB340',
  cautionTint: '#3A2A10',
  critical: '#FF7B72',
  criticalTint: '#3A1A1A',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export type Tone = 'neutral' | 'accent' | 'positive' | 'caution' | 'critical';

/** The foreground and background tokens of each tone. */
export const toneColors = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentTint' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  caution: { foreground: 'caution', background: 'cautionTint' },
  critical: { foreground: 'critical', background: 'criticalTint' },
} as const satisfies Record<Tone, { foreground: ColorName; background: ColorName }>;
