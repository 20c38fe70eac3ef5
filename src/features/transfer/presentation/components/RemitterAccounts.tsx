import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {IconButton, MessageCard, Section} from '@components/ui';
import type {
  BeneficiarySummary,
  PartnerSteps,
  RemitterSummary,
} from '@contract';
import {useAppNavigation} from '@shared/routes';

import type {TransferSender} from '../../domain/transfer-form';
import {AllowanceCard} from './AllowanceCard';
import {BeneficiaryRow} from './BeneficiaryRow';
import {DeleteBeneficiarySheet} from './DeleteBeneficiarySheet';

interface RemitterAccountsProps {
  mobile: string;
  earlierTransactionIds: string[];
  remitter: RemitterSummary;
  steps: PartnerSteps;
}

/** The remitter's allowance and beneficiaries. Choosing one opens the amount. */
export function RemitterAccounts({
  mobile,
  earlierTransactionIds,
  remitter,
  steps,
}: RemitterAccountsProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [deleteTarget, setDeleteTarget] = useState<BeneficiarySummary | null>(
    null,
  );
  const sender: TransferSender = {
    remitterId: remitter.id,
    mobile,
    earlierTransactionIds,
    remainingPaise: remitter.remaining_paise,
    needsTransferOtp: steps.transfer_otp,
    needsBeneficiaryMobile: steps.beneficiary_mobile,
  };
  const addAction = {
    icon: Plus,
    title: t('transfer.addBeneficiary'),
    onPress: () => navigation.navigate('AddBeneficiary', {sender}),
  };

  return (
    <>
      <AllowanceCard remitter={remitter} />
      {remitter.beneficiaries.length === 0 ? (
        <MessageCard
          icon={Landmark}
          title={t('transfer.emptyTitle')}
          message={t('transfer.emptyMessage')}
          action={{...addAction, variant: 'primary'}}
        />
      ) : (
        <Section title={t('transfer.beneficiaries')} action={addAction}>
          {remitter.beneficiaries.map(beneficiary => (
            <BeneficiaryRow
              key={beneficiary.id}
              beneficiary={beneficiary}
              onPress={() =>
                navigation.navigate('TransferAmount', {sender, beneficiary})
              }
              accessory={
                <IconButton
                  variant="plain"
                  icon={Trash}
                  label={t('transfer.deleteLabel', {name: beneficiary.name})}
                  onPress={() => setDeleteTarget(beneficiary)}
                />
              }
            />
          ))}
        </Section>
      )}
      {deleteTarget && (
        <DeleteBeneficiarySheet
          beneficiary={deleteTarget}
          onClose={() => setDeleteTarget(null)}
        />
      )}
    </>
  );
}
