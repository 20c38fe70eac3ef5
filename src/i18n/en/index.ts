import {aeps} from './aeps';
import {approvals} from './approvals';
import {auth} from './auth';
import {bills} from './bills';
import {cash} from './cash';
import {certificate} from './certificate';
import {checkout} from './checkout';
import {common} from './common';
import {dashboard} from './dashboard';
import {devices} from './devices';
import {documents} from './documents';
import {downline} from './downline';
import {dues} from './dues';
import {earnings} from './earnings';
import {hold} from './hold';
import {identity} from './identity';
import {imports} from './imports';
import {microAtm} from './micro-atm';
import {pan} from './pan';
import {partnerSteps} from './partner-steps';
import {profile} from './profile';
import {queues} from './queues';
import {rateCard} from './rate-card';
import {receipt} from './receipt';
import {recharge} from './recharge';
import {reports} from './reports';
import {savedAccounts} from './saved-accounts';
import {scanner} from './scanner';
import {support} from './support';
import {sweep} from './sweep';
import {tax} from './tax';
import {transactions} from './transactions';
import {transfer} from './transfer';
import {wallet} from './wallet';

export type {dashboard};

/** The sections that every language has. */
export const agentSections = {
  aeps,
  approvals,
  auth,
  bills,
  cash,
  certificate,
  checkout,
  common,
  dashboard,
  devices,
  documents,
  downline,
  dues,
  earnings,
  hold,
  identity,
  imports,
  microAtm,
  pan,
  partnerSteps,
  profile,
  queues,
  rateCard,
  receipt,
  recharge,
  reports,
  savedAccounts,
  scanner,
  support,
  sweep,
  tax,
  transactions,
  transfer,
  wallet,
};
