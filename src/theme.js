import { DefaultTheme } from 'react-native-paper';

export const COLORS = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  input: '#F1F5F9',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  text: '#0F172A',
  textSecondary: '#475569',
  placeholder: '#5B6B82',
  onPrimary: '#FFFFFF',
  primary: '#047857',
  heading: '#065F46',
  accent: '#10B981',
  accentSoft: '#D1FAE5',
  danger: '#DC2626',
  dangerText: '#B91C1C',
  warningText: '#B45309',
  backdrop: 'rgba(15, 23, 42, 0.6)',
  transparent: 'transparent',
};

/** Status colours. `stripe` is for stripes and fills only: it is too light for text. */
export const TONES = {
  green: { fill: '#ECFDF5', border: '#A7F3D0', text: '#065F46', stripe: '#10B981' },
  amber: { fill: '#FEF3C7', border: '#FDE68A', text: '#92400E', stripe: '#F59E0B' },
  blue: { fill: '#EFF6FF', border: '#BFDBFE', text: '#1E40AF', stripe: '#2563EB' },
  slate: { fill: '#F1F5F9', border: '#E2E8F0', text: '#334155', stripe: '#94A3B8' },
  red: { fill: '#FEF2F2', border: '#FECACA', text: '#B91C1C', stripe: '#DC2626' },
};

export const AVATAR_COLORS = [
  { fill: '#D1FAE5', text: '#065F46' },
  { fill: '#DBEAFE', text: '#1E40AF' },
  { fill: '#FEF3C7', text: '#92400E' },
  { fill: '#EDE9FE', text: '#5B21B6' },
  { fill: '#FFE4E6', text: '#9F1239' },
  { fill: '#CFFAFE', text: '#155E75' },
];

/** One colour for each site of a combination, in order. */
export const SERIES_COLORS = ['#2563EB', '#93C5FD', '#1E3A8A', '#38BDF8'];

export const MAP_COLORS = {
  land: '#EDF2E8',
  water: '#DBEAFE',
  countyLine: '#D5DECF',
  stateLine: '#94A3B8',
  radiusFill: 'rgba(4, 120, 87, 0.07)',
  areaFill: 'rgba(16, 185, 129, 0.18)',
  clusterHalo: 'rgba(4, 120, 87, 0.22)',
};

export const TYPOGRAPHY = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { badge: 6, control: 12, card: 14, sheet: 24, pill: 999 };

export const SIZES = { touchTarget: 44, control: 48, button: 52, stripe: 4 };

export const OPACITY = { pressed: 0.7, disabled: 0.5 };

export const SHADOWS = {
  card: { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.06)' },
  floating: { boxShadow: '0 4px 14px rgba(15, 23, 42, 0.14)' },
};

export const PAPER_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: COLORS.primary,
    onPrimary: COLORS.onPrimary,
    background: COLORS.page,
    surface: COLORS.card,
    onSurface: COLORS.text,
    onSurfaceVariant: COLORS.textSecondary,
    outline: COLORS.borderStrong,
    outlineVariant: COLORS.border,
    error: COLORS.danger,
    backdrop: COLORS.backdrop,
    inverseSurface: COLORS.text,
    inverseOnSurface: COLORS.onPrimary,
  },
};

export const STACK_SCREEN_OPTIONS = {
  headerShown: false,
  contentStyle: { backgroundColor: COLORS.page },
};
