import { DarkTheme, type Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors } from './tokens';
import { typography } from './typography';

export const paperTheme: Omit<MD3Theme, 'animation'> = {
  dark: true,
  isV3: true,
  version: 3,
  roundness: MD3DarkTheme.roundness,
  fonts: configureFonts({ config: typography }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.text,
    secondaryContainer: colors.controlBackground,
    onSecondaryContainer: colors.text,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.text,
    onSurfaceVariant: colors.textMuted,
    surfaceDisabled: colors.controlBackground,
    onSurfaceDisabled: colors.textDisabled,
    backdrop: colors.scrim,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accentText,
    background: colors.background,
    card: colors.background,
    text: colors.text,
    border: colors.outline,
    notification: colors.accent,
  },
};
