import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {ConfirmSheet} from '@components/ui';
import {findSlabLoss, formatRupees, type FullSlab} from '@contract';
import {describeRefusal} from '@i18n/messages';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';

import {describeSlabRows} from '../describe-slab-rates';

interface SaveSlabSheetProps {
  slab: FullSlab;
  replacesMinPaise: number | undefined;
  onSuccess(): void;
  onClose(): void;
}

/** Asks the admin to accept the loss of `slab`, if it has one, and then for their PIN. */
export function SaveSlabSheet({
  slab,
  replacesMinPaise,
  onSuccess,
  onClose,
}: SaveSlabSheetProps) {
  const {t} = useTranslation();
  const [acceptedLossPaise, setAcceptedLossPaise] = useState<number>();
  const loss = findSlabLoss(slab);
  if (loss && loss.loss_paise !== acceptedLossPaise) {
    return (
      <ConfirmSheet
        title={t('admin.slabs.lossTitle')}
        message={describeRefusal({...loss, reason: 'slab_loss'})}
        confirm={{
          title: t('admin.slabs.acceptLoss', {
            amount: formatRupees(loss.loss_paise),
          }),
          variant: 'danger',
          onPress: () => setAcceptedLossPaise(loss.loss_paise),
        }}
        onClose={onClose}
      />
    );
  }
  return (
    <PinActionSheet
      title={t('admin.slabs.save')}
      rows={describeSlabRows(slab)}
      action={pin =>
        callFunction('saveSlab', {
          pin,
          slab,
          replaces_min_paise: replacesMinPaise,
          accepted_loss_paise: acceptedLossPaise,
        })
      }
      onSuccess={onSuccess}
      onClose={onClose}
    />
  );
}
