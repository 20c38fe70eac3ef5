import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {Banner, Button} from '@components/ui';
import {canOverrule, type UserProfile} from '@contract';
import {useProfile} from '@providers/profile.context';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

import {ReasonSheet} from './ReasonSheet';

function EnableButton({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const setStatus = useCall('setUserStatus');
  return (
    <>
      <ErrorBanner error={setStatus.error} />
      <Button
        variant="secondary"
        icon={CircleCheck}
        title={t('downline.enable')}
        loading={setStatus.isPending}
        onPress={() => setStatus.mutate({user_id: user.id, status: 'active'})}
      />
    </>
  );
}

function DisableButton({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const setStatus = useCall('setUserStatus');
  const [isConfirming, setIsConfirming] = useState(false);

  const disableUser = async (reason: string) => {
    await setStatus.mutateAsync({user_id: user.id, status: 'disabled', reason});
    setIsConfirming(false);
  };

  return (
    <>
      <Button
        variant="secondary"
        icon={Ban}
        title={t('downline.disable')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ReasonSheet
          title={t('downline.disableTitle')}
          message={t('downline.disableMessage', {name: user.name})}
          confirmTitle={t('downline.disableConfirm')}
          onConfirm={disableUser}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Disables or enables `user`, which must be live (`useUser`). Renders nothing for oneself or a deleted account. */
export function UserStatusButton({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const profile = useProfile();
  if (user.id === profile.id || user.status === 'deleted') return null;
  if (!canOverrule(profile.role, user.status_set_by_role))
    return (
      <Banner
        tone="neutral"
        message={t(`downline.setByAdmin.${user.status}`)}
      />
    );
  return user.status === 'active' ? (
    <DisableButton user={user} />
  ) : (
    <EnableButton user={user} />
  );
}
