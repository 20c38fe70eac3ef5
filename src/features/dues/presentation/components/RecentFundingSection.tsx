import {useTranslation} from 'react-i18next';

import {useLiveList} from '@api/useLive';
import {Section} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {TopupRow} from '@shared/requests/TopupRow';
import {useAppNavigation} from '@shared/routes';

import {getRecentFundingSource} from '../../data/dues-entries.sources';

/** Live, so that a waiting request, or a payment whose reply was lost, is visible before the distributor sends more. */
export function RecentFundingSection({userId}: {userId: string}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const topups = useLiveList(
    getRecentFundingSource(useProfile().id, userId),
  ).data;
  if (!topups?.length) return null;
  return (
    <Section title={t('dues.send.recent')}>
      {topups.map(topup => (
        <TopupRow
          key={topup.id}
          topup={topup}
          onPress={() =>
            navigation.push(topup.is_sent ? 'TopupDetails' : 'TopupReview', {
              topupId: topup.id,
            })
          }
        />
      ))}
    </Section>
  );
}
