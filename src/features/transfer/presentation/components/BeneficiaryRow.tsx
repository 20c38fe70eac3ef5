import BadgeCheck from 'lucide-react-native/icons/badge-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';

import {ListRow, type ListRowProps} from '@components/ui';
import {type BeneficiarySummary, formatMaskedNumber} from '@contract';

interface BeneficiaryRowProps extends Pick<
  ListRowProps,
  'accessory' | 'onPress'
> {
  beneficiary: BeneficiarySummary;
}

export function BeneficiaryRow({beneficiary, ...props}: BeneficiaryRowProps) {
  const {t} = useTranslation();
  const {name, bank_name, account_last4, verified} = beneficiary;
  const nameStatus = t(verified ? 'transfer.verified' : 'transfer.notVerified');
  return (
    <ListRow
      icon={verified ? BadgeCheck : TriangleAlert}
      iconTone={verified ? 'success' : 'pending'}
      title={name}
      subtitle={`${formatMaskedNumber(account_last4)} · ${nameStatus}\n${bank_name}`}
      {...props}
    />
  );
}
