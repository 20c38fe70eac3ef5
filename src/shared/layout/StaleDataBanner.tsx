import {useTranslation} from 'react-i18next';

import {useIsOnline} from '@api/online';
import {Banner} from '@components/ui';
import {formatIst} from '@contract';
import {useLanguage} from '@store/preferences.store';

interface StaleDataBannerProps {
  savedAt: number;
  onRetry(): unknown;
}

/** Marks saved data that could not be refreshed. Offline, it offers no retry. */
export function StaleDataBanner({savedAt, onRetry}: StaleDataBannerProps) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const time = formatIst(savedAt, 'shortDateTime', useLanguage());
  return (
    <Banner
      tone="pending"
      message={t('common.savedAt', {time})}
      actions={
        isOnline ? [{title: t('common.retry'), onPress: onRetry}] : undefined
      }
    />
  );
}
