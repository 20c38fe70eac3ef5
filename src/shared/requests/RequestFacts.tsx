import {useTranslation} from 'react-i18next';

import {Card, DetailRows} from '@components/ui';
import {
  formatIst,
  type Payout,
  type ReceiptRow,
  type TopupRequest,
} from '@contract';
import {useLanguage} from '@store/preferences.store';

interface RequestFactsProps {
  request: TopupRequest | Payout;
  /** A row without a value is left out. */
  rows: {label: string; value: string | null | undefined}[];
}

/** A card of `rows`, followed by the UTR and the times of `request`. */
export function RequestFacts({request, rows}: RequestFactsProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const formatTime = (epochMs: number | null) =>
    epochMs === null ? null : formatIst(epochMs, 'dateTime', language);
  const isSent = 'is_sent' in request && request.is_sent;
  const allRows = [
    ...rows,
    {label: t('wallet.utr'), value: request.utr},
    {
      label: t(isSent ? 'approvals.sentOn' : 'wallet.requestedOn'),
      value: formatTime(request.created_at),
    },
    {
      label: t('wallet.decidedOn'),
      value: isSent ? null : formatTime(request.decided_at),
    },
  ];
  return (
    <Card>
      <DetailRows
        rows={allRows.filter((row): row is ReceiptRow => Boolean(row.value))}
      />
    </Card>
  );
}
