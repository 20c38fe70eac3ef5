import type {Role} from '@contract';
import {adminScreens} from '@features/admin';
import {aepsScreens} from '@features/aeps';
import {approvalsScreens, kycScreens} from '@features/approvals';
import {billsScreens} from '@features/bills';
import {booksScreens} from '@features/books';
import {cashScreens} from '@features/cash';
import {certificateScreens} from '@features/certificate';
import {companyScreens} from '@features/company';
import {couponsAdminScreens} from '@features/coupons';
import {dashboardScreens} from '@features/dashboard';
import {devicesScreens} from '@features/devices';
import {downlineScreens} from '@features/downline';
import {duesDistributorScreens, duesScreens} from '@features/dues';
import {earningsScreens} from '@features/earnings';
import {enrolmentScreens} from '@features/enrolment';
import {importsAdminScreens, importsScreens} from '@features/imports';
import {microAtmScreens} from '@features/micro-atm';
import {panScreens} from '@features/pan';
import {payoutsAdminScreens, payoutsScreens} from '@features/payouts';
import {profileScreens} from '@features/profile';
import {rateCardScreens} from '@features/rate-card';
import {rechargeScreens} from '@features/recharge';
import {reportsScreens} from '@features/reports';
import {savedAccountsScreens} from '@features/saved-accounts';
import {supportAdminScreens, supportScreens} from '@features/support';
import {taxAdminScreens, taxScreens} from '@features/tax';
import {topupsScreens} from '@features/topups';
import {transactionsScreens} from '@features/transactions';
import {transferScreens} from '@features/transfer';
import {walletAdminScreens} from '@features/wallet';
import type {ScreenMap} from '@shared/routes';

import {WalletRoute} from './WalletRoute';

const COMMON_SCREENS: ScreenMap = {
  ...dashboardScreens,
  ...transactionsScreens,
  ...reportsScreens,
  ...profileScreens,
};

const AGENT_SCREENS: ScreenMap = {
  ...COMMON_SCREENS,
  ...enrolmentScreens,
  ...aepsScreens,
  ...transferScreens,
  ...microAtmScreens,
  ...rechargeScreens,
  ...billsScreens,
  ...savedAccountsScreens,
  ...panScreens,
  ...cashScreens,
  Wallet: WalletRoute,
  ...topupsScreens,
  ...duesScreens,
  ...taxScreens,
  ...payoutsScreens,
  ...rateCardScreens,
  ...certificateScreens,
  ...devicesScreens,
  ...supportScreens,
  ...kycScreens,
};

/** A role can navigate only to the routes that are registered for it. */
export const SCREENS_BY_ROLE: Record<Role, ScreenMap> = {
  retailer: AGENT_SCREENS,
  distributor: {
    ...AGENT_SCREENS,
    ...importsScreens,
    ...downlineScreens,
    ...earningsScreens,
    ...duesDistributorScreens,
    ...approvalsScreens,
  },
  admin: {
    ...COMMON_SCREENS,
    ...approvalsScreens,
    ...adminScreens,
    ...walletAdminScreens,
    ...payoutsAdminScreens,
    ...couponsAdminScreens,
    ...supportAdminScreens,
    ...importsAdminScreens,
    ...booksScreens,
    ...taxAdminScreens,
    ...companyScreens,
  },
};
