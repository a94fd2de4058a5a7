export const colors = {
  background: '#000000',
  surface: '#161618',
  surfaceRaised: '#1D1D20',
  surfaceTranslucent: 'rgba(22, 22, 24, 0.7)',
  controlBackground: '#262629',
  sheetControlBackground: '#303035',
  chipBackground: '#2A2A2E',
  outline: 'rgba(255, 255, 255, 0.1)',
  barFill: 'rgba(8, 8, 9, 0.92)',
  scrim: 'rgba(0, 0, 0, 0.68)',
  artworkOverlay: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',

  text: '#FFFFFF',
  textBody: '#DCDCE0',
  textMuted: '#A3A3A8',
  textDisabled: '#77777D',

  accent: '#DC1F2A',
  accentText: '#FF6166',
  accentSurface: '#4A0E13',
  accentOutline: '#7A1F26',
  headerGradient: '#3D090D',
  ratingText: '#F7CB45',
  ratingSurface: 'rgba(247, 203, 69, 0.14)',
  successText: '#4CD08A',
  successSurface: '#17794A',

  // The bottom edge of each example illustration, which its tile continues behind the text.
  familyIllustration: '#17242A',
  cityIllustration: '#12061E',
  forestIllustration: '#0C1510',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, control: 12, card: 16, sheet: 24 } as const;

export const sizes = {
  button: 52,
  header: 48,
  touchTarget: 44,
  cardPosterWidth: 100,
  narrowCardPosterWidth: 80,
  rowPosterWidth: 60,
} as const;

export const ANIMATION_DURATION_MS = 250;
export const PRESSED_OPACITY = 0.65;
