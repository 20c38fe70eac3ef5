import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {useLiveDocument} from '@api/useLive';
import {ListRow} from '@components/ui';
import type {UserProfile} from '@contract';
import {ReasonPinSheet} from '@shared/users/ReasonPinSheet';
import {getUserWalletSource} from '@shared/users/users.sources';

type HoldAction = 'set' | 'lift';

/** Puts `user` on hold, or lifts their hold. */
export function HoldRow({user}: {user: UserProfile}) {
  const {t} = useTranslation();
  const wallet = useLiveDocument(getUserWalletSource(user.id)).data;
  // Fixed when the sheet opens, so that another admin's change cannot invert it.
  const [chosenAction, setChosenAction] = useState<HoldAction | null>(null);
  if (!wallet) return null;

  const action = wallet.is_on_hold ? 'lift' : 'set';
  return (
    <>
      <ListRow
        icon={wallet.is_on_hold ? CirclePlay : CirclePause}
        iconTone="pending"
        title={t(`adminHold.${action}.title`)}
        pill={
          wallet.is_on_hold
            ? {label: t('adminHold.states.true'), tone: 'pending'}
            : undefined
        }
        onPress={() => setChosenAction(action)}
      />
      {chosenAction && (
        <ReasonPinSheet
          title={t(`adminHold.${chosenAction}.title`)}
          message={t(`adminHold.${chosenAction}.message`)}
          rows={[{label: user.name, value: user.mobile}]}
          action={confirmation =>
            callFunction('setAgentHold', {
              ...confirmation,
              user_id: user.id,
              is_on_hold: chosenAction === 'set',
            })
          }
          onClose={() => setChosenAction(null)}
        />
      )}
    </>
  );
}
