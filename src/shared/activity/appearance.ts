import type {LucideIcon} from 'lucide-react-native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import IdCard from 'lucide-react-native/icons/id-card';
import Landmark from 'lucide-react-native/icons/landmark';
import List from 'lucide-react-native/icons/list';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Zap from 'lucide-react-native/icons/zap';

import type {Tone} from '@components/ui';
import type {DisplayStatus, Service} from '@contract';

export const SERVICE_ICONS: Record<Service, LucideIcon> = {
  aeps_cw: Fingerprint,
  aeps_cd: HandCoins,
  aeps_be: Landmark,
  aeps_ms: List,
  dmt: Send,
  matm: CreditCard,
  recharge: Smartphone,
  dth: SatelliteDish,
  bill: Zap,
  pan: IdCard,
};

export const STATUS_TONES: Record<DisplayStatus, Tone> = {
  pending: 'pending',
  success: 'success',
  failed: 'danger',
  reversed: 'neutral',
};
