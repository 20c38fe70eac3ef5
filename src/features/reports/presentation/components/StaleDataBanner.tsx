import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {formatIst} from '@contract';
import {useLanguage} from '@store/preferences.store';

interface StaleDataBannerProps {
  savedAt: number;
  onRetry(): unknown;
}

/** Marks saved figures that could not be refreshed. */
export function StaleDataBanner({savedAt, onRetry}: StaleDataBannerProps) {
  const {t} = useTranslation();
  const time = formatIst(savedAt, 'shortDateTime', useLanguage());
  return (
    <Banner
      tone="pending"
      message={t('common.savedAt', {time})}
      actions={[{title: t('common.retry'), onPress: onRetry}]}
    />
  );
}
