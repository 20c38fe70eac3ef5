import {findQueueReason} from './instant-rule';

const AMOUNT_PAISE = 100_000;
const agent = {status: 'active', kyc_status: 'approved'};
const wallet = {
  is_on_hold: false,
  balance_paise: 0,
  held_paise: 0,
  debt_paise: 0,
};
const INSTANT_FACTS = {
  agent,
  wallet,
  nameStatus: 'matched',
  partnerId: 'sample',
  instantLeftPaise: AMOUNT_PAISE,
  now: Date.parse('2027-03-10'),
};

test.each([
  [null, {}],
  [null, {nameStatus: 'approved'}],
  ['name_unconfirmed', {nameStatus: 'unconfirmed'}],
  ['name_unconfirmed', {nameStatus: 'unconfirmed', partnerId: null}],
  ['no_partner', {partnerId: null}],
  ['agent_stopped', {agent: {...agent, status: 'disabled'}}],
  ['agent_stopped', {wallet: {...wallet, is_on_hold: true}}],
  ['kyc_not_approved', {agent: {...agent, kyc_status: 'pending'}}],
  ['agent_owes', {wallet: {...wallet, debt_paise: 1}}],
  ['agent_owes', {wallet: {...wallet, held_paise: 1}}],
  ['over_daily_limit', {instantLeftPaise: AMOUNT_PAISE - 1}],
])('the queue reason is %s with %j', (expected, changes) => {
  expect(findQueueReason({...INSTANT_FACTS, ...changes}, AMOUNT_PAISE)).toBe(
    expected,
  );
});
