import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Tabs} from '@components/filters';
import {usePendingCounts} from '@shared/approvals/usePendingCounts';
import {AppScreen} from '@shared/layout/AppScreen';

import {KycQueue} from '../components/KycQueue';
import {TopupQueue} from '../components/TopupQueue';

const QUEUES = ['topups', 'kyc'] as const;
type Queue = (typeof QUEUES)[number];

export function ApprovalsScreen() {
  const {t} = useTranslation();
  const counts = usePendingCounts();
  const [queue, setQueue] = useState<Queue>(
    counts.topups === 0 && counts.kyc > 0 ? 'kyc' : 'topups',
  );

  const getTabLabel = (name: Queue) => {
    const label = t(`approvals.${name}.tab`);
    return counts[name] === 0 ? label : `${label} (${counts[name]})`;
  };

  return (
    <AppScreen title={t('approvals.title')} layout="list">
      <View className="px-5 pt-2">
        <Tabs
          label={t('approvals.title')}
          options={QUEUES.map(value => ({value, label: getTabLabel(value)}))}
          value={queue}
          onChange={setQueue}
        />
      </View>
      {queue === 'topups' ? <TopupQueue /> : <KycQueue />}
    </AppScreen>
  );
}
