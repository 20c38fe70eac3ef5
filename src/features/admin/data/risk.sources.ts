import type {DocumentSource} from '@api/sources';
import type {PagedSource} from '@api/usePagedList';
import type {AepsEvidence, RiskAlert, RiskAlertStatus} from '@contract';

export function getRiskAlertsSource(
  status: RiskAlertStatus,
): PagedSource<RiskAlert> {
  return {
    path: 'riskAlerts',
    where: [['status', '==', status]],
    orderBy: ['raised_at', 'desc'],
  };
}

export function getRiskAlertSource(alertId: string): DocumentSource<RiskAlert> {
  return {path: `riskAlerts/${alertId}`};
}

export function getAepsEvidenceSource(
  transactionId: string,
): DocumentSource<AepsEvidence> {
  return {path: `aepsEvidence/${transactionId}`};
}
