import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ui';
import {formatIst, formatRupees, type TopupRequest} from '@contract';
import {useLanguage} from '@store/preferences.store';

import {STATE_TONES, TOPUP_ICONS} from './appearance';
import {getTopupMethod, getTopupState} from './topup-state';

interface TopupRowProps {
  topup: TopupRequest;
  onPress(): void;
}

export function TopupRow({topup, onPress}: TopupRowProps) {
  const {t} = useTranslation();
  const state = getTopupState(topup);
  const method = getTopupMethod(topup);
  const time = formatIst(topup.created_at, 'shortDateTime', useLanguage());
  return (
    <ListRow
      icon={TOPUP_ICONS[method]}
      title={t(`wallet.topup.modes.${method}`)}
      subtitle={topup.reason ? `${time}\n${topup.reason}` : time}
      value={formatRupees(topup.amount_paise)}
      pill={{
        label: t(`wallet.topup.states.${state}`),
        tone: STATE_TONES[state],
      }}
      onPress={onPress}
    />
  );
}
