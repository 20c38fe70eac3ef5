import Building2 from 'lucide-react-native/icons/building-2';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import FileDiff from 'lucide-react-native/icons/file-diff';
import FileUser from 'lucide-react-native/icons/file-user';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import IdCard from 'lucide-react-native/icons/id-card';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Percent from 'lucide-react-native/icons/percent';
import ReceiptIndianRupee from 'lucide-react-native/icons/receipt-indian-rupee';
import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';

export const CONSOLE_GROUPS = ['services', 'money', 'company'] as const;

/**
 * Occasional work. Daily work is on the admin's home, and no screen is listed in both.
 * `textKey` is the catalogue section that has the entry's `title` and `summary`.
 */
export const CONSOLE_ENTRIES = {
  services: [
    {textKey: 'admin.slabs', icon: Percent, route: 'AdminSlabs'},
    {textKey: 'admin.switches', icon: CirclePause, route: 'AdminServices'},
    {textKey: 'adminHome.notice', icon: Megaphone, route: 'AdminNotice'},
    {textKey: 'adminImports.agents', icon: FileUser, route: 'AdminAgentImport'},
  ],
  money: [
    {
      textKey: 'adminImports.report',
      icon: FileDiff,
      route: 'AdminPartnerReport',
    },
    {textKey: 'admin.books', icon: Scale, route: 'AdminBooks'},
    {textKey: 'admin.debts', icon: HandCoins, route: 'AdminDebts'},
    {textKey: 'adminTax', icon: ReceiptIndianRupee, route: 'AdminTax'},
  ],
  company: [
    {textKey: 'admin.settings', icon: Building2, route: 'AdminSettings'},
    {
      textKey: 'adminIdentity.sharedPans',
      icon: IdCard,
      route: 'AdminSharedPans',
    },
    {textKey: 'admin.audit', icon: ScrollText, route: 'AdminAudit'},
  ],
} as const;
