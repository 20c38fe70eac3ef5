import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Store from 'lucide-react-native/icons/store';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Banner, Card, DetailRows, ListRow, Section, Text} from '@components/ui';
import {getLabels} from '@contract';
import {useProfile} from '@providers/profile.context';
import {AppLanguageButton} from '@shared/languages/AppLanguageButton';
import {AppScreen} from '@shared/layout/AppScreen';
import type {RouteProps} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';

import {DistributorRows} from '../components/DistributorRows';
import {SignOutSheet} from '../components/SignOutSheet';

const EDIT_LINKS = [
  {route: 'ContactDetails', icon: Store, titleKey: 'profile.contactTitle'},
  {route: 'ChangePassword', icon: KeyRound, titleKey: 'profile.changePassword'},
  {route: 'ChangePin', icon: Grid3x3, titleKey: 'profile.changePin'},
] as const;

export function ProfileScreen({navigation, route}: RouteProps<'Profile'>) {
  const {t} = useTranslation();
  const language = useLanguage();
  const profile = useProfile();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <AppScreen title={t('profile.title')}>
      <Card>
        <View>
          <Text variant="heading">{profile.name}</Text>
          <Text variant="small">{profile.shop_name}</Text>
        </View>
        <DetailRows
          rows={[
            {
              label: t('profile.role'),
              value: t(`common.roles.${profile.role}`),
            },
            {label: t('common.fields.mobile'), value: profile.mobile},
            {label: t('common.fields.email'), value: profile.email},
            {label: t('common.fields.pan'), value: profile.pan},
            {
              label: t('common.fields.state'),
              value: getLabels(language).states[profile.state],
            },
          ]}
        />
        {profile.role === 'retailer' && <DistributorRows />}
      </Card>
      <AppLanguageButton />
      <Section title={t('profile.account')}>
        {route.params && (
          <Banner
            tone="success"
            message={t(`profile.saved.${route.params.saved}`)}
          />
        )}
        {!profile.mobile_verified_at && (
          <ListRow
            icon={Smartphone}
            iconTone="pending"
            title={t('identity.mobile.title')}
            onPress={() => navigation.navigate('VerifyMobile')}
          />
        )}
        {EDIT_LINKS.map(link => (
          <ListRow
            key={link.route}
            icon={link.icon}
            title={t(link.titleKey)}
            onPress={() => navigation.navigate(link.route)}
          />
        ))}
        <ListRow
          icon={LogOut}
          iconTone="neutral"
          title={t('auth.signOut')}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          icon={Trash}
          iconTone="danger"
          title={t('profile.deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </AppScreen>
  );
}
