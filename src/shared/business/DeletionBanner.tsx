import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {Banner} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {useSessionStore} from '@store/session.store';

import {useWallet} from './useWallet';

/** Renders nothing unless the account is closing, or its deletion was stopped. */
export function DeletionBanner() {
  const {t} = useTranslation();
  const {id, deletion_blocker} = useProfile();
  const isClosing = useWallet().data?.closure === 'closing';
  const cancellation = useCall('cancelDeletion');

  // The deletion may have been requested on another phone.
  useEffect(() => {
    if (isClosing) useSessionStore.setState({closingUserId: id});
  }, [isClosing, id]);

  if (!isClosing && !deletion_blocker) return null;
  const cancelAction = {
    loading: cancellation.isPending,
    onPress: () => cancellation.mutate({}),
  };
  return (
    <>
      {deletion_blocker ? (
        <Banner
          tone="pending"
          title={t('profile.deletion.stoppedTitle')}
          message={t(`refusals.${deletion_blocker}`)}
          actions={[{...cancelAction, title: t('common.dismiss')}]}
        />
      ) : (
        <Banner
          tone="pending"
          title={t('profile.deletion.closingTitle')}
          message={t('profile.deletion.closingMessage')}
          actions={[{...cancelAction, title: t('profile.deletion.cancel')}]}
        />
      )}
      <ErrorBanner error={cancellation.error} />
    </>
  );
}
