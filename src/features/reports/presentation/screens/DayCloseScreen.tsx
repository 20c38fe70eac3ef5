import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton, Skeleton} from '@components/ui';
import {addDays} from '@contract';
import {useProfile} from '@providers/profile.context';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import {StaleDataBanner} from '@shared/layout/StaleDataBanner';
import {DayButton} from '@shared/periods/DayButton';
import {useToday} from '@shared/periods/useToday';
import {ShareableReceipt} from '@shared/receipt/ShareableReceipt';
import {useLanguage} from '@store/preferences.store';

import {DrawerCard} from '../components/DrawerCard';
import {describeDayClose} from '../describe-day-close';
import {useDayClose} from '../hooks/useDayClose';

export function DayCloseScreen() {
  const {t} = useTranslation();
  const language = useLanguage();
  const {shop_name} = useProfile();
  const today = useToday();
  const [day, setDay] = useState(today);
  const query = useDayClose(day, day === today);

  return (
    <AppScreen title={t('reports.dayClose.title')}>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={ChevronLeft}
          label={t('reports.dayClose.previousDay')}
          onPress={() => setDay(addDays(day, -1))}
        />
        <DayButton
          label={t('reports.dayClose.day')}
          day={day}
          maxDay={today}
          onChange={setDay}
        />
        <IconButton
          icon={ChevronRight}
          label={t('reports.dayClose.nextDay')}
          disabled={day >= today}
          onPress={() => setDay(addDays(day, 1))}
        />
      </View>
      <QueryView
        query={query}
        skeleton={<Skeleton rowCount={2} rowHeight={160} />}>
        {dayClose => (
          <>
            {query.error && (
              <StaleDataBanner
                savedAt={dayClose.generated_at}
                onRetry={query.refetch}
              />
            )}
            <DrawerCard dayClose={dayClose} />
            <ShareableReceipt
              fileName={`day-close-${dayClose.day}`}
              receipt={describeDayClose(dayClose, shop_name, language)}
            />
          </>
        )}
      </QueryView>
    </AppScreen>
  );
}
