import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {Banner, Button, ConfirmSheet} from '@components/ui';
import {formatIst, type Payout} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {useUser} from '@shared/users/useUser';
import {useLanguage} from '@store/preferences.store';

export function ClaimPrompt({payout}: {payout: Payout}) {
  const {t} = useTranslation();
  const claim = useCall('claimPayout');
  return (
    <>
      <Banner tone="neutral" message={t('adminPayouts.claimHint')} />
      <ErrorBanner error={claim.error} />
      <Button
        variant={
          payout.queue_reason === 'name_unconfirmed' ? 'secondary' : 'primary'
        }
        title={t('adminPayouts.claim')}
        loading={claim.isPending}
        onPress={() => claim.mutate({payout_id: payout.id})}
      />
    </>
  );
}

/** For a payout that another admin holds. */
export function TakeoverPrompt({
  payout,
  claimedAt,
}: {
  payout: Payout;
  claimedAt: number;
}) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const takeOver = useCall('claimPayout');
  const name = useUser(payout.claimed_by).data?.name || t('common.roles.admin');
  const time = formatIst(claimedAt, 'shortDateTime', useLanguage());
  return (
    <>
      <Banner
        tone="pending"
        message={t('adminPayouts.claimedBy', {name, time})}
        actions={[
          {
            title: t('adminPayouts.takeOver'),
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('adminPayouts.takeOver')}
          message={t('adminPayouts.takeOverWarning')}
          confirm={{
            title: t('adminPayouts.takeOverConfirm'),
            loading: takeOver.isPending,
            onPress: () =>
              takeOver.mutate({payout_id: payout.id, is_takeover: true}),
          }}
          onClose={() => setIsConfirming(false)}>
          <ErrorBanner error={takeOver.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
