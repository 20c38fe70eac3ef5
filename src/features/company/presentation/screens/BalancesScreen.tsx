import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {callFunction} from '@api/call';
import {refreshCallQuery, useCallQuery} from '@api/useCall';
import {usePagedList} from '@api/usePagedList';
import {Button, Section, Skeleton, Text} from '@components/ui';
import {type CompanyEntry, formatIst} from '@contract';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {COMPANY_ENTRIES_SOURCE} from '@shared/company/company.sources';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';

import {BankCard, PartnerCard} from '../components/ComparisonCards';
import {EntryRow} from '../components/EntryRow';
import {describeEntry} from '../describe-entry';

/** The books beside the bank's and the partners' balances, and the entries that admins have recorded. */
export function BalancesScreen({navigation}: RouteProps<'AdminBalances'>) {
  const {t} = useTranslation();
  const language = useLanguage();
  const comparison = useCallQuery('compareBalances', {});
  const entries = usePagedList(COMPANY_ENTRIES_SOURCE);
  const [entryToCancel, setEntryToCancel] = useState<CompanyEntry | null>(null);
  const partnerIds = comparison.data?.partners.map(
    ({partner_id}) => partner_id,
  );

  const header = (
    <>
      <QueryView
        query={comparison}
        skeleton={<Skeleton rowCount={2} rowHeight={140} />}>
        {data => (
          <>
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
              <Text variant="small">
                {formatIst(data.compared_at, 'shortDateTime', language)}
              </Text>
              <Button
                variant="link"
                title={t('company.balances.refresh')}
                loading={comparison.isFetching}
                onPress={comparison.refetch}
              />
            </View>
            <ErrorBanner error={comparison.error} />
            <BankCard comparison={data} />
            {data.partners.map(partner => (
              <PartnerCard key={partner.partner_id} partner={partner} />
            ))}
          </>
        )}
      </QueryView>
      <Section title={t('company.entries.title')}>
        <Text variant="small">{t('company.entries.introduction')}</Text>
      </Section>
    </>
  );

  return (
    <AppScreen
      title={t('company.balances.title')}
      layout="list"
      footer={
        partnerIds && (
          <Button
            title={t('company.entries.record')}
            onPress={() =>
              navigation.navigate('AdminCompanyEntry', {partnerIds})
            }
          />
        )
      }>
      <PagedList
        list={entries}
        header={header}
        renderItem={entry => (
          <EntryRow entry={entry} onCancel={() => setEntryToCancel(entry)} />
        )}
        empty={{icon: NotebookPen, title: t('company.entries.emptyTitle')}}
      />
      {entryToCancel && (
        <PinActionSheet
          title={t('company.entries.cancel')}
          rows={describeEntry(entryToCancel)}
          confirmVariant="danger"
          action={pin =>
            callFunction('cancelCompanyEntry', {
              pin,
              entry_id: entryToCancel.id,
            })
          }
          onSuccess={() => void refreshCallQuery('compareBalances')}
          onClose={() => setEntryToCancel(null)}
        />
      )}
    </AppScreen>
  );
}
