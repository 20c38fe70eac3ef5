import {View} from 'react-native';

import {Logo} from './Logo';

/** Continues the native launch screen. */
export function Splash() {
  return (
    <View className="flex-1 items-center justify-center bg-page">
      <Logo size={96} />
    </View>
  );
}
