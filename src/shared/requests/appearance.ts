import type {LucideIcon} from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BanknoteArrowUp from 'lucide-react-native/icons/banknote-arrow-up';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Landmark from 'lucide-react-native/icons/landmark';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Percent from 'lucide-react-native/icons/percent';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Scale from 'lucide-react-native/icons/scale';
import Ticket from 'lucide-react-native/icons/ticket';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

import type {Tone} from '@components/ui';
import type {
  CouponStatus,
  LedgerReason,
  PayoutStatus,
  TopupMode,
  TopupTerms,
} from '@contract';

import type {TopupState} from './topup-state';

export const REASON_ICONS: Record<LedgerReason, LucideIcon> = {
  txn: Wallet,
  commission: Percent,
  earnings: Percent,
  topup: Plus,
  reversal: Undo2,
  coupon: Ticket,
  payout: BanknoteArrowUp,
  downline: Users,
  repayment: NotebookPen,
  tax: ReceiptIndianRupee,
  deferral: ReceiptIndianRupee,
  adjustment: Scale,
  debt: HandCoins,
  recovery: HandCoins,
};

export const TOPUP_ICONS: Record<TopupMode | TopupTerms, LucideIcon> = {
  online: QrCode,
  manual: Landmark,
  cash: Banknote,
  credit: NotebookPen,
};

export const STATE_TONES: Record<
  TopupState | PayoutStatus | CouponStatus,
  Tone
> = {
  unpaid: 'pending',
  pending: 'pending',
  claimed: 'primary',
  sending: 'pending',
  active: 'primary',
  approved: 'success',
  sent: 'success',
  paid: 'success',
  redeemed: 'success',
  rejected: 'danger',
  failed: 'danger',
  reversed: 'danger',
  cancelled: 'neutral',
  expired: 'neutral',
  duplicate: 'neutral',
};
