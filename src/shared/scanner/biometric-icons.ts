import type {LucideIcon} from 'lucide-react-native';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanEye from 'lucide-react-native/icons/scan-eye';

import type {Biometric} from '@contract';

export const BIOMETRIC_ICONS: Record<Biometric, LucideIcon> = {
  fingerprint: Fingerprint,
  iris: ScanEye,
};
