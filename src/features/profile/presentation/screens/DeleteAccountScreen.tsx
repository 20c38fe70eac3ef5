import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCallQuery} from '@api/useCall';
import {Button, Skeleton, Text} from '@components/ui';
import {DeletionBanner} from '@shared/business/DeletionBanner';
import {useWallet} from '@shared/business/useWallet';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';

import {DeleteAccountSheet} from '../components/DeleteAccountSheet';
import {DeletionBlockers} from '../components/DeletionBlockers';
import {DeletionWarnings} from '../components/DeletionWarnings';

export function DeleteAccountScreen() {
  const {t} = useTranslation();
  const wallet = useWallet().data;
  const blockersQuery = useCallQuery(
    'listDeletionBlockers',
    {},
    {revision: wallet},
  );
  const [isConfirming, setIsConfirming] = useState(false);

  if (wallet?.closure === 'closing') {
    return (
      <AppScreen title={t('profile.deletion.title')}>
        <DeletionBanner />
      </AppScreen>
    );
  }
  return (
    <AppScreen
      title={t('profile.deletion.title')}
      footer={
        <Button
          variant="danger"
          title={t('common.continue')}
          disabled={blockersQuery.data?.blockers.length !== 0}
          onPress={() => setIsConfirming(true)}
        />
      }>
      <Text tone="neutral">{t('profile.deletion.explanation')}</Text>
      <QueryView query={blockersQuery} skeleton={<Skeleton rowCount={1} />}>
        {({blockers, warnings}) => (
          <>
            <DeletionBlockers
              blockers={blockers}
              balancePaise={wallet?.balance_paise ?? 0}
            />
            <DeletionWarnings warnings={warnings} />
          </>
        )}
      </QueryView>
      {isConfirming && (
        <DeleteAccountSheet onClose={() => setIsConfirming(false)} />
      )}
    </AppScreen>
  );
}
