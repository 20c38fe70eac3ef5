import {useTranslation} from 'react-i18next';

import {Banner, Text} from '@components/ui';

import type {OperatorSelection} from '../hooks/useOperatorSelection';

/** The progress of operator detection, or a result that needs the agent's attention. */
export function DetectionNotice({
  selection,
  onFindBill,
}: {
  selection: OperatorSelection;
  onFindBill(): unknown;
}) {
  const {t} = useTranslation();
  const {operator, circle, detectedOperator} = selection;

  if (selection.isPostpaid) {
    return (
      <Banner
        tone="pending"
        message={t('recharge.seemsPostpaid')}
        actions={[{title: t('recharge.findBill'), onPress: onFindBill}]}
      />
    );
  }
  if (detectedOperator && detectedOperator.id !== operator?.id) {
    return (
      <Banner
        tone="pending"
        message={t('recharge.otherOperator', {operator: detectedOperator.name})}
      />
    );
  }
  if (operator && circle) return null;
  if (selection.isDetecting) {
    return (
      <Text aria-live="polite" variant="small">
        {t('recharge.detecting')}
      </Text>
    );
  }
  return selection.hasDetectionFailed ? (
    <Banner tone="neutral" message={t('recharge.notDetected')} />
  ) : null;
}
