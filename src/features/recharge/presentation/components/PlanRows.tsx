import {View} from 'react-native';

import {ListRow} from '@components/ui';
import {formatRupees, type RechargePlan} from '@contract';

export interface PlanRowsProps {
  plans: RechargePlan[];
  onSelect(plan: RechargePlan): unknown;
}

function getPlanTitle({amount_paise, validity}: RechargePlan): string {
  const price = formatRupees(amount_paise);
  return validity ? `${price} · ${validity}` : price;
}

export function PlanRows({plans, onSelect}: PlanRowsProps) {
  return (
    <View className="gap-2">
      {plans.map((plan, index) => (
        <ListRow
          key={index}
          title={getPlanTitle(plan)}
          subtitle={plan.description}
          onPress={() => onSelect(plan)}
        />
      ))}
    </View>
  );
}
