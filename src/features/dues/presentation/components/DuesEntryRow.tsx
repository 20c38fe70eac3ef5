import {useTranslation} from 'react-i18next';

import {ListRow} from '@components/ui';
import {type DuesEntry, formatIst, formatRupees} from '@contract';
import {useLanguage} from '@store/preferences.store';

/** One change to the dues, with what was due after it. */
export function DuesEntryRow({entry}: {entry: DuesEntry}) {
  const {t} = useTranslation();
  const sign = entry.kind === 'lent' ? '+' : '−';
  return (
    <ListRow
      title={t(`dues.kinds.${entry.kind}`)}
      subtitle={formatIst(entry.at, 'dateTime', useLanguage())}
      value={sign + formatRupees(entry.amount_paise)}
      valueCaption={t('dues.dueAfter', {
        amount: formatRupees(entry.due_after_paise),
      })}
    />
  );
}
