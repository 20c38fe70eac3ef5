export const adminPayouts = {
  title: 'Payouts',
  tabs: {
    open: 'To pay',
    review: 'Stuck',
    sending: 'Sending',
    finished: 'Finished',
  },
  emptyTitle: 'No requests here',
  emptyMessage: 'Agents’ requests to move money to their bank appear here.',
  yours: 'With you',
  claimHint:
    'Claim it before you pay, so that no other admin pays it too. You then see the full account.',
  claim: 'Claim to pay',
  claimedBy: '{{name}} claimed this on {{time}}. Do not pay it.',
  takeOver: 'Take over',
  takeOverConfirm: 'Yes, take over',
  debtWarning:
    'The agent now owes the company, or a review may take money back. If you have not paid yet, reject it.',
  takeOverWarning:
    'Another admin may have paid this already. Check the company’s bank statement before you pay or reject.',
  nameWarning:
    'The name at the bank is not exactly the agent’s. Pay only if it is the same person or shop.',
  stoppedWarning:
    'The agent is now disabled or on hold, or the account’s name was refused. Do not pay. Record a UTR only if you had already paid.',
  alreadyPaid: 'I had already paid',
  limitHint:
    'In rupees. A payout that goes over it waits for an admin. 0 turns instant payouts off.',
  queuedTitle: 'Why it was not instant',
  queueReasons: {
    name_unconfirmed: 'The name at the bank needs an admin’s decision.',
    name_rejected: 'An admin decided that the account is not the agent’s.',
    no_partner: 'No payout partner is connected.',
    partner_unavailable: 'The company’s balance at the payout partner was low.',
    agent_stopped: 'The agent was disabled or on hold.',
    kyc_not_approved: 'The agent’s KYC is not approved.',
    agent_owes:
      'The agent owed the company, or a review could take money back.',
    recently_recovered:
      'The agent’s mobile was changed, or their password or PIN reset, in the day before. Make sure that it is really them.',
    not_whole_rupees: 'The payout partner takes only whole rupees.',
    over_daily_limit: 'It is over the daily limit for instant payouts.',
    migrated: 'It is from before the upgrade. Check that nobody has paid it.',
  },
  name: {
    agentName: 'Agent’s name',
    statuses: {
      unconfirmed: 'Is this the agent’s own account?',
      approved: 'This name is accepted',
      rejected: 'This name is refused',
    },
    hint: 'You decide once. If you accept, this and later payouts to this name go at once, within the other rules. If you refuse, unclaimed requests return to the wallet, except those from before the upgrade.',
    decisions: {approved: 'Accept the name', rejected: 'Refuse the name'},
  },
  payInto: 'Pay into this account',
  release: 'Put back unpaid',
  outcome: 'Outcome',
  decisions: {
    paid: 'I have paid',
    rejected: 'Reject',
  },
  hints: {
    paid: 'From the company’s bank, after you pay',
    rejected: 'The agent sees this, and gets the amount back',
  },
  confirm: {
    paid: 'Record {{amount}} as paid',
    rejected: 'Reject and return {{amount}}',
  },
  refusals: {
    payout_blocked:
      'Do not pay this. The agent is disabled, on hold or in debt, a review may take money back, or the account’s name was refused. Reject it, or put it back unpaid.',
    payout_claimed:
      'Another admin is paying this. You can take over from {{exclusive_until}}.',
    payout_not_claimed: 'You do not hold this request. Claim it first.',
  },
  invalid: {
    payout_limit_range: 'The limit can be from ₹0 to ₹5,00,000.',
  },
};
