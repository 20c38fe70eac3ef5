const REASON = 'Sample reason';

function buildAgentActionInput({admin, owner}) {
  return {pin: admin.pin, user_id: owner.id, reason: REASON};
}

/** The rows of `CALL_TABLE` for risk controls. */
export const RISK_CALLS = [
  ['requestAepsApproval', 'agents'],
  ['getUtrRejection', 'admins', () => ({utr: '412345678901'})],
  ['approveAeps', 'admins', buildAgentActionInput],
  [
    'setAepsDailyLimit',
    'admins',
    fixture => ({...buildAgentActionInput(fixture), limit_paise: 500_000}),
  ],
  [
    'closeRiskAlert',
    'admins',
    ({riskAlertId}) => ({alert_id: riskAlertId, reason: REASON}),
  ],
];
