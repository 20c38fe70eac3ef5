import {useTranslation} from 'react-i18next';

import {Button, ListRow} from '@components/ui';
import {
  type DuesEntry,
  formatIst,
  formatRupees,
  getDuesChangePaise,
} from '@contract';
import {useLanguage} from '@store/preferences.store';

interface DuesEntryRowProps {
  entry: DuesEntry;
  /** Omitted if the signed-in agent cannot undo `entry`. */
  onUndo?(): void;
}

/** One change to the dues, with what was due after it. */
export function DuesEntryRow({entry, onUndo}: DuesEntryRowProps) {
  const {t} = useTranslation();
  const language = useLanguage();
  const sign = getDuesChangePaise(entry) > 0 ? '+' : '−';
  const amount = formatRupees(entry.amount_paise);
  return (
    <>
      <ListRow
        title={t(`dues.kinds.${entry.kind}`)}
        subtitle={formatIst(entry.at, 'dateTime', language)}
        value={sign + amount}
        valueCaption={t('dues.dueAfter', {
          amount: formatRupees(entry.due_after_paise),
        })}
      />
      {onUndo && (
        <Button
          variant="link"
          title={t('dues.lender.undo', {amount})}
          onPress={onUndo}
        />
      )}
    </>
  );
}
