import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useLiveDocument} from '@api/useLive';
import {Button} from '@components/ui';
import {getFinancialYear, getWalletTax} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {DocumentView} from '@shared/layout/DocumentView';
import type {RouteProps} from '@shared/routes';
import {getUserWalletSource} from '@shared/users/users.sources';
import {useUserName} from '@shared/users/useUser';

import {TaxYearView} from '../components/TaxYearView';

/** An admin's view of what an agent sees on their own tax screen. */
export function UserTaxScreen({navigation, route}: RouteProps<'AdminUserTax'>) {
  const {t} = useTranslation();
  const {userId} = route.params;
  const [year, setYear] = useState(
    () => route.params.year ?? getFinancialYear(Date.now()),
  );
  const walletQuery = useLiveDocument(getUserWalletSource(userId));
  return (
    <AppScreen
      title={useUserName(userId)}
      footer={
        <Button
          variant="secondary"
          title={t('adminTax.prior.open')}
          onPress={() => navigation.navigate('AdminPriorTax', {userId, year})}
        />
      }>
      <DocumentView query={walletQuery}>
        {wallet => (
          <TaxYearView
            tax={getWalletTax(wallet)}
            year={year}
            onChangeYear={setYear}
          />
        )}
      </DocumentView>
    </AppScreen>
  );
}
