import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';

import {describeError} from './describeError';

/** Shows `error` in place; renders nothing without one. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?(): unknown;
}) {
  const {t} = useTranslation();
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      message={describeError(error)}
      actions={onRetry && [{title: t('common.retry'), onPress: onRetry}]}
    />
  );
}
