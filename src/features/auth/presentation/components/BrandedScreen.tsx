import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CompactFontScale, Logo, Screen, Text} from '@components/ui';

const CARD_SHADOW = {boxShadow: '0 8px 24px rgba(15, 23, 42, 0.06)'};

/** The logo and wordmark over a raised card; for sign-in and the lock. */
export function BrandedScreen({
  children,
  headerAction,
  links,
}: {
  children: ReactNode;
  headerAction?: ReactNode;
  links?: ReactNode;
}) {
  const {t} = useTranslation();
  return (
    <Screen>
      {headerAction && <View className="-mb-4 self-end">{headerAction}</View>}
      <View className="grow justify-center gap-4">
        <View className="flex-row items-center justify-center gap-3 py-2">
          <Logo />
          <View className="shrink">
            <Text role="heading" variant="title">
              {t('common.appName')}
            </Text>
            <CompactFontScale>
              <Text variant="small">{t('auth.tagline')}</Text>
            </CompactFontScale>
          </View>
        </View>
        <View
          className="gap-4 rounded-3xl border border-border bg-surface px-4 py-5"
          style={CARD_SHADOW}>
          {children}
        </View>
        <View>{links}</View>
      </View>
    </Screen>
  );
}
