import type {LucideIcon} from 'lucide-react-native';
import BanknoteArrowUp from 'lucide-react-native/icons/banknote-arrow-up';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Headset from 'lucide-react-native/icons/headset';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useLiveCount} from '@api/useLiveCount';
import {IconDisc, Section, Text, Touchable} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {
  getPendingKycSource,
  getPendingTopupsSource,
} from '@shared/approvals/approvals.sources';
import {useShopChanges} from '@shared/approvals/useShopChanges';
import {useAppNavigation} from '@shared/routes';

import {
  OPEN_REVIEWS_SOURCE,
  OPEN_RISK_ALERTS_SOURCE,
  OPEN_TICKETS_SOURCE,
  STUCK_PAYOUTS_SOURCE,
  UNPAID_PAYOUTS_SOURCE,
} from '../../data/queues.sources';

/** A partner's outage can put thousands of transactions in review. */
const REVIEW_LISTENER_LIMIT = 100;

interface QueueCardProps {
  title: string;
  icon: LucideIcon;
  route:
    | 'Approvals'
    | 'AdminReviews'
    | 'AdminPayouts'
    | 'AdminTickets'
    | 'AdminRiskAlerts';
  /** An unknown count is never shown as 0. */
  count: number | undefined;
}

function QueueCard({title, icon, route, count}: QueueCardProps) {
  const navigation = useAppNavigation();
  const countText = count === undefined ? '…' : String(count);
  return (
    <Touchable
      aria-label={`${title}: ${countText}`}
      onPress={() => navigation.navigate(route)}
      className="min-w-[30%] grow gap-1 rounded-2xl border border-border bg-surface p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-1">
        <IconDisc icon={icon} tone={count ? 'pending' : 'neutral'} size={32} />
        <Text variant="figure" tone={count ? 'ink' : 'muted'}>
          {countText}
        </Text>
      </View>
      <Text variant="label">{title}</Text>
    </Touchable>
  );
}

function addKnownCounts(
  first: number | undefined,
  second: number | undefined,
): number | undefined {
  return first === undefined || second === undefined
    ? undefined
    : first + second;
}

function useApprovalCount(): number | undefined {
  const profile = useProfile();
  const topupCount = useLiveCount(getPendingTopupsSource(profile));
  const kycCount = useLiveCount(getPendingKycSource(profile));
  const shopChangeCount = useShopChanges().length;
  return addKnownCounts(topupCount, addKnownCounts(kycCount, shopChangeCount));
}

/** The admin's queues with their live counts. */
export function WorkQueues() {
  const {t} = useTranslation();
  const approvalCount = useApprovalCount();
  const reviewCount = useLiveCount(OPEN_REVIEWS_SOURCE, REVIEW_LISTENER_LIMIT);
  const payoutCount = addKnownCounts(
    useLiveCount(UNPAID_PAYOUTS_SOURCE),
    useLiveCount(STUCK_PAYOUTS_SOURCE),
  );
  const alertCount = useLiveCount(OPEN_RISK_ALERTS_SOURCE);
  const ticketCount = useLiveCount(OPEN_TICKETS_SOURCE);
  return (
    <Section title={t('admin.queues.title')}>
      <View className="flex-row flex-wrap gap-2">
        <QueueCard
          title={t('dashboard.tiles.approvals')}
          icon={ClipboardCheck}
          route="Approvals"
          count={approvalCount}
        />
        <QueueCard
          title={t('admin.review.title')}
          icon={TriangleAlert}
          route="AdminReviews"
          count={reviewCount}
        />
        <QueueCard
          title={t('admin.payouts.title')}
          icon={BanknoteArrowUp}
          route="AdminPayouts"
          count={payoutCount}
        />
        <QueueCard
          title={t('admin.tickets.title')}
          icon={Headset}
          route="AdminTickets"
          count={ticketCount}
        />
        <QueueCard
          title={t('admin.risk.title')}
          icon={ShieldAlert}
          route="AdminRiskAlerts"
          count={alertCount}
        />
      </View>
    </Section>
  );
}
