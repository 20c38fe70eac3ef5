import {Children, type ReactNode} from 'react';
import {View} from 'react-native';

import {useTextLayout} from './useTextLayout';

/** Equal columns, or full-width rows in a stacked layout. Each child needs `flex-1`. */
export function Columns({children}: {children: ReactNode}) {
  const {isStacked} = useTextLayout();
  if (!isStacked) return <View className="flex-row gap-2">{children}</View>;
  return (
    <View className="gap-2">
      {Children.map(
        children,
        child => child && <View className="flex-row">{child}</View>,
      )}
    </View>
  );
}
