import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

export const space = { tiny: 4, small: 8, medium: 12, large: 16, huge: 24 };
export const radius = { small: 8, large: 14 };
export const target = { least: 48, main: 56 };

export const typeScale = {
  figure: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: 0 },
  headline: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: 0 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: 0 },
  strong: { fontSize: 17, lineHeight: 23, fontWeight: '600', letterSpacing: 0 },
  body: { fontSize: 17, lineHeight: 23, fontWeight: '400', letterSpacing: 0 },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600', letterSpacing: 0 },
  small: { fontSize: 15, lineHeight: 20, fontWeight: '400', letterSpacing: 0 },
  caption: { fontSize: 14, lineHeight: 18, fontWeight: '500', letterSpacing: 0 },
} as const;

/** Large type grows less than body text, as the phone's own headings do. */
export const mostGrowth: Partial<Record<keyof typeof typeScale, number>> = {
  figure: 1.2,
  headline: 1.3,
  title: 1.6,
};

/** For words that stay on screen around the content, and so take its room. */
export const mostFrameGrowth = 1.3;

const fonts = configureFonts({
  config: {
    headlineSmall: typeScale.title,
    bodyLarge: typeScale.body,
    bodyMedium: typeScale.body,
    bodySmall: typeScale.caption,
    labelLarge: typeScale.strong,
    labelMedium: typeScale.caption,
    labelSmall: typeScale.caption,
  },
});

const lightColors = {
  primary: '#1B5E20',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E0EFDC',
  onPrimaryContainer: '#0F3D13',
  header: '#1B5E20',
  onHeader: '#FFFFFF',
  background: '#FAF7F0',
  surface: '#FFFFFF',
  surfaceVariant: '#EFEADD',
  onSurface: '#1D1C17',
  onSurfaceVariant: '#504D43',
  outline: '#767265',
  outlineVariant: '#E0DACB',
  warning: '#7A4100',
  warningContainer: '#FFEFD2',
  error: '#A31515',
  errorContainer: '#FCE6E3',
  inverseSurface: '#2B2E28',
  inverseOnSurface: '#FAF7F0',
  inversePrimary: '#9AD69A',
  backdrop: 'rgba(20, 22, 18, 0.55)',
};

const darkColors: typeof lightColors = {
  primary: '#9AD69A',
  onPrimary: '#0B2E0E',
  primaryContainer: '#213B23',
  onPrimaryContainer: '#D3EFCF',
  header: '#17301A',
  onHeader: '#F1EFE6',
  background: '#131511',
  surface: '#1E211B',
  surfaceVariant: '#2C3028',
  onSurface: '#F1EFE6',
  onSurfaceVariant: '#C4C3B6',
  outline: '#8F9185',
  outlineVariant: '#383C33',
  warning: '#FFC677',
  warningContainer: '#3B2A0E',
  error: '#FFB0A8',
  errorContainer: '#451A17',
  inverseSurface: '#F1EFE6',
  inverseOnSurface: '#1D1C17',
  inversePrimary: '#1B5E20',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** The colours that tell record types apart. Each carries a white icon, by day and by night. */
export const accents = {
  green: '#2E7233',
  brown: '#85562B',
  olive: '#66701A',
  slate: '#4F6472',
  blue: '#1668A8',
  gold: '#96660A',
  plum: '#84447D',
  teal: '#11726B',
  red: '#B3261E',
};
export const onAccent = '#FFFFFF';

function buildTheme(base: typeof MD3LightTheme, colors: typeof lightColors) {
  // Paper tints raised surfaces, such as dialogs, with its own purple.
  const elevation = { ...base.colors.elevation, level2: colors.surface, level3: colors.surface };
  return { ...base, fonts, roundness: 3, colors: { ...base.colors, ...colors, elevation } };
}

export const lightTheme = buildTheme(MD3LightTheme, lightColors);
export const darkTheme = buildTheme(MD3DarkTheme, darkColors);

type Colors = typeof lightTheme.colors;

export function useColors(): Colors {
  return useTheme<typeof lightTheme>().colors;
}

export type Tone = 'neutral' | 'good' | 'warning' | 'error';

export function useTone(tone: Tone): { color: string; backgroundColor: string } {
  const colors = useColors();
  const tones = {
    neutral: { color: colors.onSurfaceVariant, backgroundColor: colors.surfaceVariant },
    good: { color: colors.primary, backgroundColor: colors.primaryContainer },
    warning: { color: colors.warning, backgroundColor: colors.warningContainer },
    error: { color: colors.error, backgroundColor: colors.errorContainer },
  };
  return tones[tone];
}
