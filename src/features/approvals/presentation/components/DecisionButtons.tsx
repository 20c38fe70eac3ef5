import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@components/ui';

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
    <View className="flex-row gap-2">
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
    </View>
  );
}
