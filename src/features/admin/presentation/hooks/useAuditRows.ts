import {useTranslation} from 'react-i18next';

import {useLiveDocument} from '@api/useLive';
import {
  type AuditDetails,
  type AuditRecord,
  OPERATOR_ACTOR_ID,
  type ReceiptRow,
  type Ticket,
} from '@contract';
import {getUserName} from '@shared/users/appearance';
import {useUser} from '@shared/users/useUser';

import {describeChange, describeDetails} from '../describe-audit';

/** The actions whose `target_id` is a ticket. */
const TICKET_ACTIONS = ['replyToTicket', 'closeTicket'];

/** `null` if `userId` is no id. Names are not unique, so the mobile is included. */
function useUserLabel(userId: AuditDetails[string] | undefined): string | null {
  const id = typeof userId === 'string' ? userId : null;
  const user = useUser(id).data;
  if (id === null) return null;
  if (!user) return '…';
  return [getUserName(user), user.mobile].filter(Boolean).join(' · ');
}

/** `null` if the action changed no distributor. */
function useDistributorChange(details: AuditDetails): string | null {
  const {t} = useTranslation();
  const from = useUserLabel(details.previous_parent_id);
  const to = useUserLabel(details.parent_id);
  if (from === null && to === null) return null;
  const company = t('admin.user.moveRetailer.company');
  return describeChange(from ?? company, to ?? company);
}

/** The rows of an audit record. It holds only the ids of users and tickets, so their names are read here. */
export function useAuditRows(record: AuditRecord): ReceiptRow[] {
  const {t} = useTranslation();
  const {action, actor_id, user_id, target_id, details} = record;
  const actor = useUserLabel(actor_id === OPERATOR_ACTOR_ID ? null : actor_id);
  const user = useUserLabel(user_id);
  const previousClaimer = useUserLabel(details.previous_claimer_id);
  const distributorChange = useDistributorChange(details);
  const ticket = useLiveDocument<Ticket>(
    TICKET_ACTIONS.includes(action) ? {path: `tickets/${target_id}`} : null,
  ).data;

  return [
    {label: t('admin.audit.actor'), value: actor ?? t('admin.audit.operator')},
    {label: t('admin.audit.user'), value: user},
    {label: t('admin.audit.ticket'), value: ticket?.subject},
    {label: t('admin.audit.previousClaimer'), value: previousClaimer},
    {label: t('admin.audit.distributor'), value: distributorChange},
    ...describeDetails(details),
  ].flatMap(({label, value}) => (value ? [{label, value}] : []));
}
