import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {useCallQuery} from '@api/useCall';
import {Button, MessageCard, Skeleton, Text} from '@components/ui';
import {describeCertificate} from '@contract';
import {useProfile} from '@providers/profile.context';
import {DocumentButtons} from '@shared/documents/DocumentButtons';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';

import {CertificateCard} from '../components/CertificateCard';
import {ShopChangeBanner} from '../components/ShopChangeBanner';

export function CertificateScreen({navigation}: RouteProps<'Certificate'>) {
  const {t} = useTranslation();
  const language = useLanguage();
  const {kyc_status, kyc_approval, role} = useProfile();
  const query = useCallQuery(
    'getCertificate',
    kyc_status === 'approved' ? {} : null,
    {isSaved: true},
  );

  if (kyc_status !== 'approved') {
    return (
      <AppScreen title={t('certificate.title')}>
        <MessageCard
          icon={Lock}
          title={t('certificate.lockedTitle')}
          message={t(`certificate.${kyc_status}Message`)}
        />
        {kyc_status === 'rejected' && (
          <Button
            title={t('certificate.resubmit')}
            onPress={() => navigation.navigate('KycResubmit')}
          />
        )}
      </AppScreen>
    );
  }
  return (
    <AppScreen
      title={t('certificate.title')}
      footer={
        query.data && (
          <DocumentButtons
            format="PDF"
            fetchDocument={() => callFunction('getCertificatePdf', {language})}
          />
        )
      }>
      <QueryView
        query={query}
        skeleton={<Skeleton rowCount={1} rowHeight={400} />}>
        {certificate => (
          <>
            <ShopChangeBanner />
            {kyc_approval && (
              <CertificateCard
                certificate={describeCertificate(
                  certificate,
                  kyc_approval,
                  role,
                  language,
                )}
              />
            )}
            <Text variant="small" className="text-center">
              {t('certificate.printHint')}
            </Text>
          </>
        )}
      </QueryView>
    </AppScreen>
  );
}
