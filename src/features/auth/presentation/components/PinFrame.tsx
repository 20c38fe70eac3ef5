import Lock from 'lucide-react-native/icons/lock';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {endSession} from '@api/sign-out';
import {Banner, Button, IconDisc, Text} from '@components/ui';
import {SECOND_MS} from '@contract';
import {describeRefusal} from '@i18n/messages';
import {useSessionStore} from '@store/session.store';
import {useNow} from '@utils/useNow';

import {ResetPinScreen} from '../screens/ResetPinScreen';
import {BrandedScreen} from './BrandedScreen';
import {SupportLink} from './SupportLink';

interface PinFrameProps {
  /** False for an account that has no PIN yet. */
  canResetPin?: boolean;
  /** Saved data, shown under the links. */
  below?: ReactNode;
  children: ReactNode;
}

/** Surrounds a PIN prompt, and replaces it while the server has locked the account. */
export function PinFrame({canResetPin = true, below, children}: PinFrameProps) {
  const {t} = useTranslation();
  const lockedUntil = useSessionStore(state => state.lockedUntil);
  // True at the lock. Before the first PIN, signing out erases nothing.
  const isPinVerified = useSessionStore(state => state.isPinVerified);
  const now = useNow(SECOND_MS);
  const [isResetting, setIsResetting] = useState(false);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const isAccountLocked = lockedUntil !== null && now < lockedUntil;

  if (isResetting)
    return <ResetPinScreen onBack={() => setIsResetting(false)} />;
  if (isConfirmingSignOut)
    return (
      <BrandedScreen>
        <Banner tone="danger" message={t('auth.signOutWarning')} />
        <Button
          variant="danger"
          title={t('auth.signOutAnyway')}
          onPress={endSession}
        />
        <Button
          variant="secondary"
          title={t('common.cancel')}
          onPress={() => setIsConfirmingSignOut(false)}
        />
      </BrandedScreen>
    );
  return (
    <BrandedScreen
      links={
        <>
          <View className="flex-row flex-wrap justify-evenly gap-x-4">
            {canResetPin && !isAccountLocked && (
              <Button
                variant="link"
                title={t('profile.recovery.forgotPin')}
                onPress={() => setIsResetting(true)}
              />
            )}
            <Button
              variant="link"
              title={t('auth.signOut')}
              onPress={
                isPinVerified ? () => setIsConfirmingSignOut(true) : endSession
              }
            />
          </View>
          {isAccountLocked && <SupportLink />}
          {below}
        </>
      }>
      {isAccountLocked ? (
        <View role="alert" className="items-center gap-3 py-4">
          <IconDisc icon={Lock} tone="danger" size={56} />
          <Text variant="heading" className="text-center">
            {t('auth.lockedTitle')}
          </Text>
          <Text tone="neutral" className="text-center">
            {describeRefusal({reason: 'locked', locked_until: lockedUntil})}
          </Text>
        </View>
      ) : (
        children
      )}
    </BrandedScreen>
  );
}
