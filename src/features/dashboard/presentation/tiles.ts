import type {LucideIcon} from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import BanknoteArrowUp from 'lucide-react-native/icons/banknote-arrow-up';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Percent from 'lucide-react-native/icons/percent';
import Printer from 'lucide-react-native/icons/printer';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import {AEPS_SERVICES, type Role, type Service} from '@contract';
import type {dashboard} from '@i18n/en';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import type {RouteName, RouteParams} from '@shared/routes';

export type Tile = {
  name: keyof typeof dashboard.tiles;
  icon: LucideIcon;
  /** The tile is locked while this service and all `otherServices` are blocked. */
  service?: Service;
  /** The services that the tile's screen can switch to. */
  otherServices?: readonly Service[];
  /** The tile is locked while the user's own KYC is not approved. */
  needsKyc?: boolean;
} & {[Name in RouteName]: {route: Name; params?: RouteParams[Name]}}[RouteName];

export const SERVICE_TILES: Tile[] = [
  {
    name: 'aeps',
    icon: SERVICE_ICONS.aeps_cw,
    service: 'aeps_cw',
    otherServices: AEPS_SERVICES,
    route: 'Aeps',
  },
  {
    name: 'transfer',
    icon: SERVICE_ICONS.dmt,
    service: 'dmt',
    route: 'Transfer',
  },
  {
    name: 'microAtm',
    icon: SERVICE_ICONS.matm,
    service: 'matm',
    route: 'MicroAtm',
  },
  {
    name: 'balance',
    icon: SERVICE_ICONS.aeps_be,
    service: 'aeps_be',
    route: 'Aeps',
    params: {service: 'aeps_be'},
  },
  {
    name: 'recharge',
    icon: SERVICE_ICONS.recharge,
    service: 'recharge',
    route: 'Recharge',
  },
  {name: 'dth', icon: SERVICE_ICONS.dth, service: 'dth', route: 'Dth'},
  {name: 'bills', icon: SERVICE_ICONS.bill, service: 'bill', route: 'Bills'},
  {name: 'pan', icon: SERVICE_ICONS.pan, service: 'pan', route: 'Pan'},
];

const AGENT_TILES: Tile[] = [
  {name: 'wallet', icon: Wallet, route: 'Wallet'},
  {name: 'payout', icon: BanknoteArrowUp, route: 'Payout'},
  {name: 'history', icon: ReceiptText, route: 'Transactions'},
  {name: 'dayClose', icon: Calculator, route: 'DayClose'},
  {name: 'reports', icon: ChartLine, route: 'Reports'},
  {name: 'rateCard', icon: Percent, route: 'RateCard'},
  {name: 'certificate', icon: Award, route: 'Certificate'},
  {name: 'devices', icon: Printer, route: 'Devices'},
];

export const BUSINESS_TILES: Record<Role, Tile[]> = {
  retailer: AGENT_TILES,
  distributor: [
    {
      name: 'approvals',
      icon: ClipboardCheck,
      route: 'Approvals',
      needsKyc: true,
    },
    {name: 'downline', icon: Users, route: 'Downline', needsKyc: true},
    ...AGENT_TILES,
  ],
  admin: [
    {name: 'users', icon: Users, route: 'AdminUsers'},
    {name: 'referenceSearch', icon: Search, route: 'AdminReferenceSearch'},
    {name: 'coupons', icon: Ticket, route: 'AdminCoupons'},
    {name: 'admin', icon: ShieldCheck, route: 'AdminConsole'},
  ],
};
