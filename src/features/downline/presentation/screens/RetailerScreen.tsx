import {useTranslation} from 'react-i18next';

import {Banner, Button, Card, DetailRows, Section} from '@components/ui';
import {canReceiveMoney} from '@contract';
import {RetailerDuesRow} from '@shared/dues/DuesRows';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';
import {ActivationBanner} from '@shared/users/ActivationBanner';
import {getUserDetailRows, getUserName} from '@shared/users/appearance';
import {UserStatusButton} from '@shared/users/UserStatusButton';
import {useUser} from '@shared/users/useUser';
import {useLanguage} from '@store/preferences.store';

import {ActivitySection, VolumeCard} from '../components/RetailerBusiness';
import {RetailerStatusBanner} from '../components/RetailerStatusBanner';

export function RetailerScreen({navigation, route}: RouteProps<'Retailer'>) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {userId, isJustAdded} = route.params;
  const retailer = useUser(userId);
  return (
    <AppScreen
      title={
        retailer.data ? getUserName(retailer.data) : t('common.roles.retailer')
      }
      footer={
        retailer.data &&
        canReceiveMoney(retailer.data) && (
          <Button
            title={t('dues.send.title')}
            onPress={() => navigation.navigate('SendAmount', {userId})}
          />
        )
      }>
      <QueryView query={retailer}>
        {user =>
          user && (
            <>
              {isJustAdded && (
                <Banner
                  tone="success"
                  title={t('downline.addedTitle')}
                  message={t('downline.addedMessage', {
                    link: t('profile.recovery.firstSignIn'),
                    mobile: user.mobile,
                  })}
                />
              )}
              <RetailerStatusBanner user={user} />
              <ActivationBanner user={user} />
              <VolumeCard userId={userId} />
              <RetailerDuesRow userId={userId} />
              <ActivitySection userId={userId} />
              {user.status !== 'deleted' && (
                <Section title={t('downline.details')}>
                  <Card>
                    <DetailRows rows={getUserDetailRows(user, language)} />
                  </Card>
                </Section>
              )}
              <UserStatusButton user={user} />
            </>
          )
        }
      </QueryView>
    </AppScreen>
  );
}
