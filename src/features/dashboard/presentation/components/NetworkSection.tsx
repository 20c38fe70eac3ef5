import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useLiveDocument} from '@api/useLive';
import {Card, Columns, Section, Text} from '@components/ui';
import {getIstMonth, istDay, MINUTE_MS, sumEarningsTotals} from '@contract';
import {useProfile} from '@providers/profile.context';
import {
  getEarningsTotalsSource,
  RETAILER_ALERTS,
} from '@shared/network/network.sources';
import {useAppNavigation} from '@shared/routes';
import {formatKnownRupees} from '@utils/formatKnownRupees';
import {useNow} from '@utils/useNow';

import {FundingButtons} from './FundingButtons';
import {PendingDecisionsRow, RetailerAlertRow} from './NetworkAlerts';

function PeriodFigures({title, period}: {title: string; period: string}) {
  const {t} = useTranslation();
  const totals = useLiveDocument(
    getEarningsTotalsSource(useProfile().id, period),
  ).data;
  const sums = totals === undefined ? undefined : sumEarningsTotals(totals);
  return (
    <View role="group" aria-label={title} className="flex-1">
      <Text variant="caption">{title}</Text>
      <Text variant="figure">{formatKnownRupees(sums?.share_paise)}</Text>
      <Text variant="caption">
        {t('earnings.volumeOf', {
          amount: formatKnownRupees(sums?.volume_paise),
        })}
      </Text>
    </View>
  );
}

/** A distributor's earnings and volume, and the retailers who need them. */
export function NetworkSection() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const now = useNow(MINUTE_MS);
  const today = istDay(now);
  return (
    <Section
      title={t('earnings.home.title')}
      action={{
        title: t('earnings.title'),
        onPress: () => navigation.navigate('Earnings'),
      }}>
      <Card>
        <Columns>
          <PeriodFigures title={t('earnings.home.today')} period={today} />
          <PeriodFigures
            title={t('earnings.home.thisMonth')}
            period={getIstMonth(now)}
          />
        </Columns>
      </Card>
      <FundingButtons />
      <PendingDecisionsRow />
      {RETAILER_ALERTS.map(alert => (
        <RetailerAlertRow key={alert} alert={alert} today={today} />
      ))}
    </Section>
  );
}
