import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ui';
import {type CompanyEntry, formatPeriod, formatRupees} from '@contract';
import {useLanguage} from '@store/preferences.store';

interface EntryRowProps {
  entry: CompanyEntry;
  onCancel(): void;
}

export function EntryRow({entry, onCancel}: EntryRowProps) {
  const {t} = useTranslation();
  const date = formatPeriod(entry.day, useLanguage());
  const isCancelled = entry.cancelled_at !== null;
  return (
    <ListRow
      title={t(`company.entries.kinds.${entry.kind}`)}
      subtitle={`${entry.partner_id ?? t('company.bank')} · ${date}\n${entry.reason}`}
      value={formatRupees(entry.amount_paise)}
      valueTone={isCancelled ? 'muted' : 'ink'}
      pill={
        isCancelled
          ? {label: t('company.entries.cancelled'), tone: 'neutral'}
          : undefined
      }
      onPress={isCancelled ? undefined : onCancel}
    />
  );
}
