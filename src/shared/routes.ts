import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

import type {
  AepsService,
  BillCategory,
  Biometric,
  CustomerAccountData,
  DuesPair,
  RechargeService,
  SavedAccount,
  SavedAccountService,
  Service,
  Transaction,
  TransactionStatus,
} from '@contract';

import type {CustomerVisit} from './checkout/visit';
import type {RetailerAlert} from './network/network.sources';

/**
 * The routes by which features meet. A feature adds its private routes by
 * declaration merging in its own `index.ts`.
 */
export interface RouteParams {
  SignIn: undefined;
  Register: undefined;
  Dashboard: undefined;
  Aeps: {service?: AepsService; biometric?: Biometric} | undefined;
  Enrolment: {service: Service};
  Transfer: {visit: CustomerVisit} | undefined;
  MicroAtm: {amountPaise: number} | undefined;
  Recharge: undefined;
  Dth: undefined;
  Bills: undefined;
  /** `mobile` prefills the chosen biller's form. */
  Billers: {category: BillCategory; mobile?: string};
  BillComplaint: {transactionId: string};
  SavedAccounts: {service: SavedAccountService};
  SavedBill: {account: SavedAccount};
  SavedRecharge: {service: RechargeService; account: SavedAccount};
  Pan: undefined;
  Transactions: undefined;
  Receipt: {
    transactionId: string;
    /** Shown until the live document arrives, and when offline. */
    transaction?: Transaction;
    account?: CustomerAccountData | null;
    /** Set by checkout: the status that the agent was shown while the customer was at the counter. */
    counterStatus?: TransactionStatus;
    /** Set by a transfer's checkout. It includes this transaction. */
    visit?: CustomerVisit;
    /** Set by checkout: the customer agreed to save the paid account. */
    savesAccount?: boolean;
  };
  Wallet: undefined;
  Topup: {amountPaise: number} | undefined;
  TopupDetails: {topupId: string; isJustSent?: boolean};
  PayoutDetails: {payoutId: string};
  Payout: {amountPaise: number} | undefined;
  /** With `userId`, the report of one of the distributor's retailers. */
  Reports: {userId: string} | undefined;
  DayClose: undefined;
  Tax: undefined;
  Unfinished: undefined;
  RateCard: undefined;
  Certificate: undefined;
  Devices: undefined;
  Support: undefined;
  NewTicket: {transactionId: string} | undefined;
  Profile: {saved: 'contact' | 'password' | 'pin'} | undefined;
  VerifyMobile: undefined;
  KycPhotos: undefined;
  KycResubmit: undefined;
  SendMoney: undefined;
  SendAmount: {userId: string};
  Dues: undefined;
  DuesDetails: {pair: DuesPair};
  Downline: {alert: RetailerAlert} | undefined;
  Earnings: undefined;
  Approvals: undefined;
  TopupReview: {topupId: string};
  BankStatement: undefined;
  KycReview: {userId: string};
  AdminConsole: undefined;
  /** With `parentId`, only that distributor's retailers. */
  AdminUsers: {parentId: string} | undefined;
  AdminUser: {userId: string};
  AdminWalletHistory: {userId: string};
  /** With `userId`, only the actions that affected that user. */
  AdminAudit: {userId: string} | undefined;
  AdminTax: undefined;
  /** `year` defaults to the current financial year. */
  AdminUserTax: {userId: string; year?: number};
  AdminDebts: undefined;
  AdminRiskAlerts: undefined;
  AdminReviews: undefined;
  AdminTransaction: {transactionId: string};
  AdminReferenceSearch: undefined;
  AdminServices: undefined;
  AdminSettings: undefined;
  AdminSlabs: undefined;
  AdminPayouts: undefined;
  AdminPayout: {payoutId: string};
  AdminCoupons: undefined;
  AdminTickets: undefined;
  AdminPartnerReport: undefined;
  AdminAgentImport: undefined;
  AdminBooks: undefined;
  AdminCompany: undefined;
  AdminBalances: undefined;
}

export type RouteName = keyof RouteParams;
export type RouteParamList = {[Name in RouteName]: RouteParams[Name]};
export type RouteProps<Name extends RouteName> = NativeStackScreenProps<
  RouteParamList,
  Name
>;

/** A feature's screens by route name. */
export type ScreenMap = {[Name in RouteName]?: ComponentType<RouteProps<Name>>};

export type AppNavigation = NativeStackNavigationProp<RouteParamList>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
