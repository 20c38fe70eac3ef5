import {useTranslation} from 'react-i18next';

import {ListRow, type ListRowProps} from '@components/ui';
import {formatIst, formatRupees, type Payout} from '@contract';
import {useProfile} from '@providers/profile.context';
import {REASON_ICONS, STATE_TONES} from '@shared/requests/appearance';
import {useAppNavigation} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';

import {formatMaskedAccount} from '../../domain/payout';

/** A payout as a list row. Other `ListRow` props override the defaults. */
export function PayoutRow({
  payout,
  ...rowProps
}: {payout: Payout} & Partial<ListRowProps>) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOwnClaim =
    useProfile().id === payout.claimed_by && payout.status === 'claimed';
  return (
    <ListRow
      icon={REASON_ICONS.payout}
      title={formatMaskedAccount(payout)}
      subtitle={formatIst(payout.created_at, 'shortDateTime', useLanguage())}
      value={formatRupees(payout.amount_paise)}
      pill={{
        label: isOwnClaim
          ? t('adminPayouts.yours')
          : t(`wallet.payout.states.${payout.status}`),
        tone: STATE_TONES[payout.status],
      }}
      onPress={() => navigation.push('PayoutDetails', {payoutId: payout.id})}
      {...rowProps}
    />
  );
}
