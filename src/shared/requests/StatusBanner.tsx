import {useTranslation} from 'react-i18next';

import {Banner, type BannerProps} from '@components/ui';

/** A request's status and what it means, after the approver's `reason` if there is one. */
export function StatusBanner({
  reason,
  message,
  ...props
}: BannerProps & {reason: string | null}) {
  const {t} = useTranslation();
  const reasonLine = reason && `${t('common.reason')}: ${reason}`;
  return (
    <Banner
      {...props}
      message={[reasonLine, message].filter(Boolean).join('\n')}
    />
  );
}
