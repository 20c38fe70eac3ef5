import {useState} from 'react';

import {type DayRange, type Service, SERVICES} from '@contract';
import {getPresetRange, type RangePreset} from '@shared/periods/day-ranges';
import {useToday} from '@shared/periods/useToday';

import {getDefaultGrouping, type Grouping} from '../../domain/periods';

/** The range, service and grouping that a report shows. */
export function useReportFilter() {
  const today = useToday();
  const [period, setPeriod] = useState<RangePreset | DayRange>('thisMonth');
  const [service, setService] = useState<Service | null>(null);
  const [grouping, setGrouping] = useState<Grouping | null>(null);
  const isPreset = typeof period === 'string';
  const range = isPreset ? getPresetRange(period, today) : period;
  return {
    today,
    preset: isPreset ? period : null,
    range,
    setPeriod,
    /** `null` selects every service. */
    service,
    services: service ? [service] : SERVICES,
    setService,
    grouping: grouping ?? getDefaultGrouping(range),
    setGrouping,
  };
}

export type ReportFilter = ReturnType<typeof useReportFilter>;
