import type {ListSource} from '@api/sources';
import type {PartnerAlert} from '@contract';

export const PARTNER_ALERTS_SOURCE: ListSource<PartnerAlert> = {
  path: 'partnerAlerts',
};
