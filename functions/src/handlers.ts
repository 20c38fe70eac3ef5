import type {CALLS} from '@contract';

import type {Handlers} from './access/handlers';
import {adminHandlers} from './features/admin';
import {aepsHandlers} from './features/aeps';
import {authHandlers} from './features/auth';
import {billsHandlers} from './features/bills';
import {booksHandlers} from './features/books';
import {cashHandlers} from './features/cash';
import {certificateHandlers} from './features/certificate';
import {checkoutHandlers} from './features/checkout';
import {companyHandlers} from './features/company';
import {couponsHandlers} from './features/coupons';
import {deletionHandlers} from './features/deletion';
import {downlineHandlers} from './features/downline';
import {duesHandlers} from './features/dues';
import {earningsHandlers} from './features/earnings';
import {enrolmentHandlers} from './features/enrolment';
import {identityHandlers} from './features/identity';
import {importsHandlers} from './features/imports';
import {microAtmHandlers} from './features/micro-atm';
import {panHandlers} from './features/pan';
import {partnerAlertHandlers} from './features/partner-alerts';
import {payoutsHandlers} from './features/payouts';
import {photosHandlers} from './features/photos';
import {profileHandlers} from './features/profile';
import {receiptsHandlers} from './features/receipts';
import {rechargeHandlers} from './features/recharge';
import {reportsHandlers} from './features/reports';
import {riskHandlers} from './features/risk';
import {savedAccountsHandlers} from './features/saved-accounts';
import {supportHandlers} from './features/support';
import {taxHandlers} from './features/tax';
import {topupsHandlers} from './features/topups';
import {transferHandlers} from './features/transfer';

/** One handler for each entry of `CALLS`; a missing one fails the type check. */
export const HANDLERS: Handlers<typeof CALLS> = {
  ...adminHandlers,
  ...aepsHandlers,
  ...authHandlers,
  ...billsHandlers,
  ...booksHandlers,
  ...cashHandlers,
  ...certificateHandlers,
  ...checkoutHandlers,
  ...companyHandlers,
  ...couponsHandlers,
  ...deletionHandlers,
  ...downlineHandlers,
  ...duesHandlers,
  ...identityHandlers,
  ...enrolmentHandlers,
  ...earningsHandlers,
  ...importsHandlers,
  ...microAtmHandlers,
  ...panHandlers,
  ...partnerAlertHandlers,
  ...payoutsHandlers,
  ...photosHandlers,
  ...profileHandlers,
  ...receiptsHandlers,
  ...rechargeHandlers,
  ...reportsHandlers,
  ...riskHandlers,
  ...savedAccountsHandlers,
  ...supportHandlers,
  ...taxHandlers,
  ...topupsHandlers,
  ...transferHandlers,
};
