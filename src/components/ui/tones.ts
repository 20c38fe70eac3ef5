import {colors} from '@theme/tokens';

/** Green, red and amber are used for meaning only. */
export const TONES = {
  primary: {
    color: colors.primary.DEFAULT,
    tint: 'bg-primary-tint',
    border: 'border-primary-light',
  },
  success: {
    color: colors.success.DEFAULT,
    tint: 'bg-success-tint',
    border: 'border-success-line',
  },
  danger: {
    color: colors.danger.DEFAULT,
    tint: 'bg-danger-tint',
    border: 'border-danger-line',
  },
  pending: {
    color: colors.pending.DEFAULT,
    tint: 'bg-pending-tint',
    border: 'border-pending-line',
  },
  neutral: {color: colors.label, tint: 'bg-subtle', border: 'border-border'},
} as const;

export type Tone = keyof typeof TONES;
