import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner} from '@components/ui';
import {SECOND_MS} from '@contract';
import {useHasLasted} from '@utils/useHasLasted';

const SLOW_LOAD_MS = 6 * SECOND_MS;

/** Explains a skeleton that has been mounted for `SLOW_LOAD_MS`, and offers a retry. */
export function SlowLoadNotice({onRetry}: {onRetry(): unknown}) {
  const {t} = useTranslation();
  if (!useHasLasted(true, SLOW_LOAD_MS)) return null;
  return (
    <View className="pb-2">
      <Banner
        tone="pending"
        message={t('common.slowLoad')}
        actions={[{title: t('common.retry'), onPress: onRetry}]}
      />
    </View>
  );
}
