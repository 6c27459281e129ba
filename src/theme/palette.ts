const light = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  inset: '#F1F5F9',
  border: '#E2E8F0',
  /** The edge of what floats over cards. In the dark, a shadow cannot set it apart. */
  floatingEdge: '#E2E8F0',
  outline: '#8190A5',
  text: '#0F172A',
  secondary: '#475569',
  accent: '#2563EB',
  accentTint: '#EFF6FF',
  filled: '#2563EB',
  onFilled: '#FFFFFF',
  good: '#15803D',
  goodTint: '#DCFCE7',
  warning: '#B54708',
  warningTint: '#FEF3C7',
  danger: '#B42318',
  dangerTint: '#FEE2E2',
  backdrop: 'rgba(15, 23, 42, 0.6)',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0B0F19',
  card: '#1E293B',
  inset: '#334155',
  border: '#334155',
  floatingEdge: '#64748B',
  outline: '#8190A5',
  text: '#F8FAFC',
  secondary: '#CBD5E1',
  accent: '#93C5FD',
  accentTint: '#1E3A8A',
  filled: '#60A5FA',
  onFilled: '#0B0F19',
  good: '#4ADE80',
  goodTint: '#14532D',
  warning: '#FBBF24',
  warningTint: '#78350F',
  danger: '#FCA5A5',
  dangerTint: '#7F1D1D',
  backdrop: 'rgba(0, 0, 0, 0.7)',
};

export const PALETTES = { light, dark };

/** A colour with a meaning, and a tint that it can be read on. */
export type Tone = 'accent' | 'good' | 'warning' | 'danger' | 'secondary';

export const tintOf = (palette: Palette, tone: Tone): string =>
  tone === 'secondary' ? palette.inset : palette[`${tone}Tint`];
