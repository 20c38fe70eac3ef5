import KeyRound from 'lucide-react-native/icons/key-round';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {ListRow} from '@components/ui';
import type {UserProfile} from '@contract';
import {ReasonPinSheet} from '@shared/users/ReasonPinSheet';

const ICONS = {promoteToDistributor: Users, resetCredentials: KeyRound};

export type AccountAction = keyof typeof ICONS;

interface AccountActionRowProps {
  user: UserProfile;
  callName: AccountAction;
  onSuccess(callName: AccountAction): void;
}

/** A change to an account that needs a reason and the admin's PIN. */
export function AccountActionRow({
  user,
  callName,
  onSuccess,
}: AccountActionRowProps) {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`admin.user.${callName}.title`);
  return (
    <>
      <ListRow
        icon={ICONS[callName]}
        title={title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReasonPinSheet
          title={title}
          message={t(`admin.user.${callName}.message`)}
          rows={[{label: user.name, value: user.mobile}]}
          action={confirmation =>
            callFunction(callName, {...confirmation, user_id: user.id})
          }
          onSuccess={() => onSuccess(callName)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
