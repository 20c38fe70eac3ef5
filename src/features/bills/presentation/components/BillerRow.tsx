import {ListRow} from '@components/ui';
import {type BillerSummary, getLabels, stateSchema} from '@contract';
import {useAppNavigation} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';

import {BILL_CATEGORY_ICONS} from '../category-icons';

/** Opens the biller's form, prefilled with `mobile` if it is given. */
export function BillerRow({
  biller,
  mobile,
}: {
  biller: BillerSummary;
  mobile?: string;
}) {
  const language = useLanguage();
  const navigation = useAppNavigation();
  const state = stateSchema.safeParse(biller.state).data;
  return (
    <ListRow
      icon={BILL_CATEGORY_ICONS[biller.category]}
      title={biller.name}
      subtitle={state && getLabels(language).states[state]}
      onPress={() => navigation.navigate('BillAccount', {biller, mobile})}
    />
  );
}
