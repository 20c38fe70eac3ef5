import {useState} from 'react';

import {type DayRange, istDay, MINUTE_MS} from '@contract';
import {getPresetRange, type RangePreset} from '@shared/periods/day-ranges';
import {useNow} from '@utils/useNow';

import type {HistoryFilter} from '../../domain/history-filter';

/** The filter that History applies, and its controls. A preset's range follows the current day. */
export function useHistoryFilter() {
  const today = istDay(useNow(MINUTE_MS));
  const [period, setPeriod] = useState<RangePreset | DayRange | null>(null);
  const [service, setService] = useState<HistoryFilter['service']>('all');
  const [status, setStatus] = useState<HistoryFilter['status']>('all');
  const range =
    typeof period === 'string' ? getPresetRange(period, today) : period;
  const filter: HistoryFilter = {service, status, range};
  return {filter, today, period, setPeriod, setService, setStatus};
}

export type HistoryFilterControls = ReturnType<typeof useHistoryFilter>;
