import {useTranslation} from 'react-i18next';

import {type DayClose, formatRupees} from '@contract';
import {HeroCard} from '@shared/layout/HeroCard';

import {sumDayEarnings} from '../../domain/day-earnings';

function getLabelKey(netPaise: number) {
  if (netPaise === 0) return 'drawerChange';
  return netPaise > 0 ? 'drawerUp' : 'drawerDown';
}

/** The figure that the agent compares with the counted cash. */
export function DrawerCard({dayClose}: {dayClose: DayClose}) {
  const {t} = useTranslation();
  const netPaise = dayClose.drawer_change_paise;
  return (
    <HeroCard
      label={t(`reports.dayClose.${getLabelKey(netPaise)}`)}
      figure={formatRupees(Math.abs(netPaise))}
      tiles={[
        {
          label: t('reports.dayClose.earnings'),
          value: formatRupees(sumDayEarnings(dayClose.movements)),
        },
        {
          label: t('reports.dayClose.closing'),
          value: formatRupees(dayClose.closing_paise),
        },
      ]}
    />
  );
}
