import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {getFinancialYear, getWalletTax} from '@contract';
import {useWallet} from '@shared/business/useWallet';
import {AppScreen} from '@shared/layout/AppScreen';
import {DocumentView} from '@shared/layout/DocumentView';

import {TaxYearView} from '../components/TaxYearView';

export function TaxScreen() {
  const {t} = useTranslation();
  const [year, setYear] = useState(() => getFinancialYear(Date.now()));
  return (
    <AppScreen title={t('tax.title')}>
      <DocumentView query={useWallet()}>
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
