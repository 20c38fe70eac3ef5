import HandCoins from 'lucide-react-native/icons/hand-coins';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ui';
import {formatRupees, getCashState, sumTotalPaise} from '@contract';
import {describeCash} from '@shared/cash/describe-cash';
import {useCashReporting} from '@shared/cash/useCashReporting';
import {useUnfinished} from '@shared/cash/useUnfinished';
import {useAppNavigation} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';

/** The count and total of unfinished transactions, with the newest one that needs the agent. */
export function UnfinishedEntry() {
  const {t} = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const transactions = useUnfinished().data ?? [];
  // The Dashboard stays mounted under every other screen.
  useCashReporting();

  const actionable = transactions.find(
    transaction => getCashState(transaction) !== 'pending',
  );
  const featured = actionable ?? transactions[0];
  if (!featured) return null;
  return (
    <ListRow
      icon={HandCoins}
      iconTone={actionable ? 'danger' : 'pending'}
      title={t('cash.unfinished.entry', {total: transactions.length})}
      subtitle={describeCash(featured, t, language)}
      value={formatRupees(sumTotalPaise(transactions))}
      valueTone={actionable ? 'danger' : 'pending'}
      onPress={() => navigation.navigate('Unfinished')}
    />
  );
}
