import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {endSession} from '@api/sign-out';
import {Button, IconDisc, Text} from '@components/ui';
import {SECOND_MS} from '@contract';
import {describeRefusal} from '@i18n/messages';
import {useSessionStore} from '@store/session.store';
import {useNow} from '@utils/useNow';

import {BrandedScreen} from './BrandedScreen';

/** Surrounds a PIN prompt, and replaces it while the server has locked the account. */
export function PinFrame({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const lockedUntil = useSessionStore(state => state.lockedUntil);
  const now = useNow(SECOND_MS);
  return (
    <BrandedScreen
      links={
        <Button variant="link" title={t('auth.signOut')} onPress={endSession} />
      }>
      {lockedUntil !== null && now < lockedUntil ? (
        <View role="alert" className="items-center gap-3 py-4">
          <IconDisc icon={Lock} tone="danger" size={56} />
          <Text variant="heading">{t('auth.lockedTitle')}</Text>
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
