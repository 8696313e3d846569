export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };
export const radius = { tag: 8, control: 12, card: 18, sheet: 26, full: 999 };

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const MAX_CONTENT_WIDTH = 720;
export const MAX_FONT_SCALE = 1.6;

export const fontFamilies = {
  regular: 'ReadexPro_400Regular',
  medium: 'ReadexPro_500Medium',
  semibold: 'ReadexPro_600SemiBold',
  bold: 'ReadexPro_700Bold',
};

export const typography = {
  caption: { fontSize: 12, lineHeight: 18, fontFamily: fontFamilies.regular },
  body: { fontSize: 14, lineHeight: 21, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 21, fontFamily: fontFamilies.semibold },
  bodyLarge: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.regular },
  subtitle: { fontSize: 16, lineHeight: 24, fontFamily: fontFamilies.semibold },
  title: { fontSize: 20, lineHeight: 29, fontFamily: fontFamilies.bold },
  headline: { fontSize: 26, lineHeight: 38, fontFamily: fontFamilies.bold },
  display: { fontSize: 34, lineHeight: 49, fontFamily: fontFamilies.bold },
};

const fixedColors = {
  primaryFill: '#D81B60',
  primaryFillDeep: '#831843',
  successFill: '#059669',
  errorFill: '#B91C1C',
  neutralFill: '#4B5563',
  inkFill: '#111827',
  onFill: '#FFFFFF',
  onFillDivider: 'rgba(255, 255, 255, 0.25)',
  star: '#F59E0B',
  halo: 'rgba(216, 27, 96, 0.18)',
  backdrop: 'rgba(3, 7, 18, 0.55)',
};

// Each tone (primary, success, warning, error, info, secondary) has a text color and a matching tint.
const lightColors = {
  ...fixedColors,
  background: '#FAFAFA',
  surface: '#FFFFFF',
  muted: '#F3F4F6',
  border: '#E5E7EB',
  text: '#111827',
  hint: '#6B7280',
  secondary: '#4B5563',
  secondaryTint: '#F3F4F6',
  primary: '#BE185D',
  primaryTint: '#FDF2F8',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  chartBar: '#FBCFE8',
  disabledOverlay: 'rgba(243, 244, 246, 0.7)',
};

const darkColors = {
  ...fixedColors,
  background: '#111827',
  surface: '#1F2937',
  muted: '#2B3646',
  border: '#374151',
  text: '#F9FAFB',
  hint: '#9CA3AF',
  secondary: '#D1D5DB',
  secondaryTint: '#2B3646',
  primary: '#F472B6',
  primaryTint: '#3B1D32',
  success: '#6EE7B7',
  successTint: '#123B32',
  warning: '#FCD34D',
  warningTint: '#3D3014',
  error: '#FCA5A5',
  errorTint: '#451F24',
  info: '#93C5FD',
  infoTint: '#1B2F52',
  chartBar: '#6B2748',
  disabledOverlay: 'rgba(31, 41, 55, 0.78)',
};

export const floatingShadow = { boxShadow: '0 2px 10px rgba(3, 7, 18, 0.16)' };

export const themes = {
  light: { isDark: false, colors: lightColors },
  dark: { isDark: true, colors: darkColors },
};
