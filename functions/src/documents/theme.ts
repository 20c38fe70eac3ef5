/** The part of the app's palette that documents use. */
export const PDF_COLORS = {
  primary: '#2563EB',
  deep: '#1E3A8A',
  tint: '#EFF6FF',
  ink: '#0F172A',
  label: '#334155',
  muted: '#64748B',
  border: '#E2E8F0',
  subtle: '#F1F5F9',
  white: '#FFFFFF',
  success: '#15803D',
  danger: '#B91C1C',
  pending: '#B45309',
} as const;

/** In points. */
export const PAGE_MARGIN = 36;
