/** The palette. Tailwind classes and imperative styles both read it. */
export const colors = {
  primary: {
    DEFAULT: '#2563EB',
    dark: '#1D4ED8',
    deep: '#1E3A8A',
    light: '#60A5FA',
    tint: '#EFF6FF',
  },
  success: {DEFAULT: '#15803D', tint: '#F0FDF4', line: '#BBF7D0'},
  danger: {DEFAULT: '#B91C1C', tint: '#FEF2F2', line: '#FECACA'},
  pending: {DEFAULT: '#B45309', tint: '#FFFBEB', line: '#FDE68A'},
  page: '#F8FAFC',
  surface: '#FFFFFF',
  subtle: '#F1F5F9',
  border: '#E2E8F0',
  ink: '#0F172A',
  label: '#334155',
  muted: '#64748B',
  /** Secondary text on `ink` backgrounds. */
  faint: '#CBD5E1',
} as const;

/** PostScript names of the files in `assets/fonts`. */
export const fontFamilies = {
  latin: {
    regular: 'Inter-Regular',
    semibold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
  },
  devanagari: {
    regular: 'NotoSansDevanagari-Regular',
    semibold: 'NotoSansDevanagari-SemiBold',
    bold: 'NotoSansDevanagari-Bold',
  },
} as const;

export type FontWeight = keyof typeof fontFamilies.latin;

/** Horizontal page padding, in points. */
export const GUTTER = 20;
