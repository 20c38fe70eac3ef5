import type {PillProps, Tone} from '@components/ui';
import type {TicketStatus} from '@contract';
import {i18n} from '@i18n/i18n';

const TICKET_TONES: Record<TicketStatus, Tone> = {
  open: 'pending',
  answered: 'success',
  closed: 'neutral',
};

export function getTicketPill(status: TicketStatus): PillProps {
  return {
    label: i18n.t(`support.statuses.${status}`),
    tone: TICKET_TONES[status],
  };
}
