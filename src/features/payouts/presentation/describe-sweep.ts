import {formatRupees, type Language, type SweepRule} from '@contract';
import {i18n} from '@i18n/i18n';

import {formatSweepHour} from '../domain/sweep';

export function describeSweepRule(
  {hour, keep_paise}: SweepRule,
  language: Language,
): string {
  return i18n.t('sweep.rule', {
    time: formatSweepHour(hour, language),
    amount: formatRupees(keep_paise),
  });
}
