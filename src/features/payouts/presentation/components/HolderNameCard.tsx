import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {Button, Card, DetailRows, Skeleton, Text} from '@components/ui';
import type {CallResult, Payout} from '@contract';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {QueryView} from '@shared/layout/QueryView';
import {useUserName} from '@shared/users/useUser';

import {usePayoutHolder} from '../../data/usePayoutHolder';

const DECISIONS = ['approved', 'rejected'] as const;
type Decision = (typeof DECISIONS)[number];

interface NameDecisionProps {
  payout: Payout;
  holder: NonNullable<CallResult<'getPayoutHolder'>['holder']>;
}

function NameDecision({
  payout,
  holder: {holder_name, name_status},
}: NameDecisionProps) {
  const {t} = useTranslation();
  const agentName = useUserName(payout.user_id);
  const [decision, setDecision] = useState<Decision | null>(null);
  if (name_status === 'matched') return null;

  const isUndecided = name_status === 'unconfirmed';
  const rows = [
    {label: t('adminPayouts.name.agentName'), value: agentName},
    {label: t('wallet.holderName'), value: holder_name},
  ];
  return (
    <Card>
      <Text variant="strong">
        {t(`adminPayouts.name.statuses.${name_status}`)}
      </Text>
      <DetailRows rows={rows} />
      {DECISIONS.filter(option => option !== name_status).map(option => (
        <Button
          key={option}
          variant={isUndecided && option === 'approved' ? 'primary' : 'link'}
          title={t(`adminPayouts.name.decisions.${option}`)}
          onPress={() => setDecision(option)}
        />
      ))}
      {isUndecided && (
        <Text variant="small">{t('adminPayouts.name.hint')}</Text>
      )}
      {decision && (
        <PinActionSheet
          title={t(`adminPayouts.name.decisions.${decision}`)}
          rows={rows}
          confirmVariant={decision === 'approved' ? 'primary' : 'danger'}
          action={pin =>
            callFunction('decidePayoutName', {
              pin,
              payout_id: payout.id,
              expected_status: name_status,
              decision,
            }).finally(() => refreshCallQuery('getPayoutHolder'))
          }
          onSuccess={() => refreshCallQuery('getPayoutDestination')}
          onClose={() => setDecision(null)}
        />
      )}
    </Card>
  );
}

/** Takes, or changes, the decision on a holder's name that is not plainly the agent's. */
export function HolderNameCard({payout}: {payout: Payout}) {
  const query = usePayoutHolder(payout);
  return (
    <QueryView query={query} skeleton={<Skeleton rowCount={1} />}>
      {({holder}) => holder && <NameDecision payout={payout} holder={holder} />}
    </QueryView>
  );
}
