import {View} from 'react-native';

import {MarkImage} from '@shared/bill-system/MarkImage';
import {useBillSystem} from '@shared/bill-system/useBillSystem';

/** The bill system requires its mark at the top right of every bill screen. */
export function BrandMark() {
  const mark = useBillSystem()?.marks?.brand;
  if (!mark) return null;
  return (
    <View className="pr-1">
      <MarkImage mark={mark} height={30} />
    </View>
  );
}
