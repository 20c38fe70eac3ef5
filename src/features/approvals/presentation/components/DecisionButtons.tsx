import {useTranslation} from 'react-i18next';

import {Button, Columns} from '@components/ui';

interface DecisionButtonsProps {
  isApproving?: boolean;
  onApprove(): void;
  onReject(): void;
}

export function DecisionButtons({
  isApproving = false,
  onApprove,
  onReject,
}: DecisionButtonsProps) {
  const {t} = useTranslation();
  return (
    <Columns>
      <Button
        variant="secondary"
        className="flex-1"
        title={t('approvals.reject')}
        disabled={isApproving}
        onPress={onReject}
      />
      <Button
        className="flex-1"
        title={t('approvals.approve')}
        loading={isApproving}
        onPress={onApprove}
      />
    </Columns>
  );
}
