import {useTranslation} from 'react-i18next';

import {useCall, useCallQuery} from '@api/useCall';
import {useLiveDocument} from '@api/useLive';
import {Banner, Button, Card, DetailRows, Skeleton, Text} from '@components/ui';
import {getShortfallPaise, isAgentStopped, type Payout} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {QueryView} from '@shared/layout/QueryView';
import {getUserWalletSource} from '@shared/users/users.sources';
import {useUser} from '@shared/users/useUser';

import {usePayoutHolder} from '../../data/usePayoutHolder';
import {FinishPayoutForm} from './FinishPayoutForm';

/** What only the claimer sees: the full account, and the ways to finish or release the payout. */
export function ClaimedPayout({payout}: {payout: Payout}) {
  const {t} = useTranslation();
  const agent = useUser(payout.user_id).data;
  const wallet = useLiveDocument(getUserWalletSource(payout.user_id)).data;
  const holder = usePayoutHolder(payout).data?.holder;
  const isStopped =
    holder?.name_status === 'rejected' ||
    Boolean(agent && wallet && isAgentStopped(agent, wallet));
  const isPayable = !payout.is_blocked && !isStopped;
  const destination = useCallQuery(
    'getPayoutDestination',
    isPayable ? {payout_id: payout.id} : null,
  );
  const release = useCall('releasePayout');
  return (
    <>
      {isPayable && wallet && getShortfallPaise(wallet, 0) > 0 && (
        <Banner tone="danger" message={t('adminPayouts.debtWarning')} />
      )}
      {payout.was_taken_over && (
        <Banner tone="danger" message={t('adminPayouts.takeOverWarning')} />
      )}
      {!isPayable ? (
        <Banner
          tone="danger"
          message={t(
            payout.is_blocked
              ? 'refusals.payout_blocked'
              : 'adminPayouts.stoppedWarning',
          )}
        />
      ) : (
        <QueryView
          query={destination}
          skeleton={<Skeleton rowCount={1} rowHeight={168} />}>
          {({account_no, holder_name, is_same_name}) => (
            <Card>
              <Text variant="strong">{t('adminPayouts.payInto')}</Text>
              <DetailRows
                rows={[
                  {label: t('wallet.holderName'), value: holder_name},
                  {label: t('common.fields.accountNumber'), value: account_no},
                  {label: t('common.fields.ifsc'), value: payout.ifsc},
                  {label: t('wallet.bank'), value: payout.bank_name},
                ]}
              />
              {!is_same_name && (
                <Banner
                  tone="pending"
                  message={t('adminPayouts.nameWarning')}
                />
              )}
            </Card>
          )}
        </QueryView>
      )}
      <FinishPayoutForm
        payout={payout}
        isStoppedSinceClaim={isStopped && !payout.is_blocked}
      />
      <Button
        variant="link"
        title={t('adminPayouts.release')}
        loading={release.isPending}
        onPress={() => release.mutate({payout_id: payout.id})}
      />
      <ErrorBanner error={release.error} />
    </>
  );
}
