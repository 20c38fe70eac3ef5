import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useIsOnline} from '@api/online';
import {Screen, type ScreenProps, Text} from '@components/ui';
import {useAppNavigation} from '@shared/routes';
import {colors} from '@theme/tokens';

export interface AppScreenOptions extends Omit<
  ScreenProps,
  'strip' | 'isSubmitDisabled'
> {
  /** Disables submitting while offline. */
  requiresNetwork?: boolean;
}

/** A `Screen` inside a navigator: it has a back button, and an amber strip when offline. */
export function AppScreen({
  requiresNetwork = false,
  ...props
}: AppScreenOptions) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const offlineStrip = (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center gap-2 border-y border-pending-line bg-pending-tint px-5 py-2">
      <WifiOff size={18} color={colors.pending.DEFAULT} />
      <Text variant="label" tone="pending" className="flex-1">
        {t(requiresNetwork ? 'common.offlineService' : 'common.offline')}
      </Text>
    </View>
  );
  return (
    <Screen
      onBack={navigation.goBack}
      strip={!isOnline && offlineStrip}
      isSubmitDisabled={requiresNetwork && !isOnline}
      {...props}
    />
  );
}
