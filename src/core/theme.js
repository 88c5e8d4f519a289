import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { badge: 4, control: 8, card: 10 };
export const sizes = { target: 48, content: 720 };

// Each weight is a family of its own, so text picks a family and never sets fontWeight.
export const fonts = { regular: 'FiraSans_400Regular', medium: 'FiraSans_500Medium', bold: 'FiraSans_700Bold' };

const type = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontWeight: '400',
  letterSpacing: 0,
});

const typescale = {
  default: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
  displayLarge: type(fonts.regular, 57, 64),
  displayMedium: type(fonts.regular, 45, 52),
  displaySmall: type(fonts.bold, 36, 44),
  headlineLarge: type(fonts.bold, 32, 40),
  headlineMedium: type(fonts.bold, 28, 36),
  headlineSmall: type(fonts.bold, 22, 28),
  titleLarge: type(fonts.bold, 20, 26),
  titleMedium: type(fonts.bold, 17, 22),
  titleSmall: type(fonts.medium, 16, 22),
  bodyLarge: type(fonts.regular, 16, 23),
  bodyMedium: type(fonts.regular, 14, 20),
  bodySmall: type(fonts.regular, 13, 18),
  labelLarge: type(fonts.bold, 16, 20),
  labelMedium: type(fonts.medium, 13, 18),
  labelSmall: type(fonts.medium, 12, 16),
};

// Paper, ink and the camera's backdrop look the same by day and by night.
const constant = {
  onAccent: '#1F1600',
  onTopBar: '#FFFFFF',
  onTopBarVariant: '#C5D4EC',
  paper: '#FFFFFF',
  ink: '#102C54',
  pencil: '#4D596C',
  stage: '#000000',
  onStage: '#FFFFFF',
  backdrop: 'rgba(5, 10, 20, 0.6)',
};

/** The pens that mark a photo. */
export const markColors = { red: '#FF2D20', yellow: '#FFE100', green: '#14D95A', blue: '#1E6BFF' };

const light = {
  topBar: '#102C54',
  primary: '#163E78',
  onPrimary: '#FFFFFF',
  accent: '#FFB61F',
  background: '#EEF1F5',
  surface: '#FFFFFF',
  surfaceVariant: '#E4E9F0',
  onSurface: '#131C2B',
  onSurfaceVariant: '#4D596C',
  outline: '#717D90',
  outlineVariant: '#D8DEE7',
  success: '#14663A',
  successContainer: '#DFF3E6',
  warning: '#7A4B00',
  warningContainer: '#FFF0CC',
  danger: '#AE2018',
  dangerContainer: '#FDE6E3',
  info: '#163E78',
  infoContainer: '#E1EBFA',
};

const dark = {
  topBar: '#0C1D38',
  primary: '#A9C7F7',
  onPrimary: '#0C1D38',
  accent: '#FFC247',
  background: '#0B1018',
  surface: '#171F2C',
  surfaceVariant: '#242E3F',
  onSurface: '#E8EDF5',
  onSurfaceVariant: '#A9B4C5',
  outline: '#7C889B',
  outlineVariant: '#2B3648',
  success: '#86DCA8',
  successContainer: '#123222',
  warning: '#FFD27A',
  warningContainer: '#3A2A08',
  danger: '#FFB1A8',
  dangerContainer: '#47150F',
  info: '#A9C7F7',
  infoContainer: '#16294A',
};

/** Fills every Material role from a palette, so that none of Paper's own colours shows through. */
const buildTheme = (base, palette, opposite) => ({
  ...base,
  roundness: radius.badge,
  fonts: typescale,
  colors: {
    ...base.colors,
    ...constant,
    ...palette,
    neutral: palette.onSurfaceVariant,
    neutralContainer: palette.surfaceVariant,
    primaryContainer: palette.infoContainer,
    onPrimaryContainer: palette.info,
    secondary: palette.primary,
    onSecondary: palette.onPrimary,
    secondaryContainer: palette.infoContainer,
    onSecondaryContainer: palette.info,
    tertiary: palette.warning,
    onTertiary: palette.onPrimary,
    tertiaryContainer: palette.warningContainer,
    onTertiaryContainer: palette.warning,
    error: palette.danger,
    onError: palette.onPrimary,
    errorContainer: palette.dangerContainer,
    onErrorContainer: palette.danger,
    onBackground: palette.onSurface,
    surfaceDisabled: palette.outlineVariant,
    onSurfaceDisabled: palette.onSurfaceVariant,
    inverseSurface: opposite.surface,
    inverseOnSurface: opposite.onSurface,
    inversePrimary: opposite.primary,
    elevation: {
      level0: 'transparent',
      ...Object.fromEntries([1, 2, 3, 4, 5].map((level) => [`level${level}`, palette.surface])),
    },
  },
});

export const themes = { light: buildTheme(MD3LightTheme, light, dark), dark: buildTheme(MD3DarkTheme, dark, light) };

/** A tone is 'neutral', 'info', 'success', 'warning' or 'danger'. */
export const toneColors = (colors, tone) => ({ color: colors[tone], tint: colors[`${tone}Container`] });
