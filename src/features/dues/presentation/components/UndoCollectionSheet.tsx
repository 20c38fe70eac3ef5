import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {type DuesEntry, formatRupees} from '@contract';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';

interface UndoCollectionSheetProps {
  entry: DuesEntry;
  onClose(): void;
}

export function UndoCollectionSheet({
  entry,
  onClose,
}: UndoCollectionSheetProps) {
  const {t} = useTranslation();
  const amount = formatRupees(entry.amount_paise);
  return (
    <PinActionSheet
      title={t('dues.lender.undo', {amount})}
      rows={[{label: t('dues.send.effects.credit'), value: amount}]}
      action={pin => callFunction('undoCollection', {pin, entry_id: entry.id})}
      onClose={onClose}
    />
  );
}
