import {useTranslation} from 'react-i18next';

import {useLiveList} from '@api/useLive';
import {Section, Skeleton} from '@components/ui';
import {getMonth} from '@contract';
import {getJournalDaysSource} from '@shared/company/company.sources';
import {CompanyOverview} from '@shared/company/CompanyOverview';
import {QueryView} from '@shared/layout/QueryView';
import {useToday} from '@shared/periods/useToday';
import {useAppNavigation} from '@shared/routes';

/** This month's margin and volume, which lead the admin's home. */
export function CompanySection() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const month = getMonth(useToday());
  const days = useLiveList(getJournalDaysSource(month));
  return (
    <Section
      title={t('company.title')}
      action={{
        title: t('company.open'),
        onPress: () => navigation.navigate('AdminCompany'),
      }}>
      <QueryView
        query={days}
        skeleton={<Skeleton rowCount={1} rowHeight={164} />}>
        {data => <CompanyOverview days={data} period={month} />}
      </QueryView>
    </Section>
  );
}
