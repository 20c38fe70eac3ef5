import type {Tone} from '@components/ui';

import type {PanStage} from '../domain/pan-stage';

export const STAGE_TONES: Record<PanStage, Tone> = {
  sending: 'pending',
  refunded: 'neutral',
  submitted: 'primary',
  processing: 'primary',
  accepted: 'success',
  rejected: 'danger',
};
