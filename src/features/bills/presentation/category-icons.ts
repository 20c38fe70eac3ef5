import type {LucideIcon} from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Flame from 'lucide-react-native/icons/flame';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wifi from 'lucide-react-native/icons/wifi';
import Zap from 'lucide-react-native/icons/zap';

import type {BillCategory} from '@contract';

export const BILL_CATEGORY_ICONS: Record<BillCategory, LucideIcon> = {
  electricity: Zap,
  water: Droplet,
  gas: Flame,
  insurance: ShieldCheck,
  broadband: Wifi,
  postpaid: Smartphone,
};
