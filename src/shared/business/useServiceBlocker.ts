import type {Service} from '@contract';
import {useProfile} from '@providers/profile.context';

import {useBusinessSettings} from './useBusinessSettings';
import {useCapabilities} from './useCapabilities';
import {useWallet} from './useWallet';

export type ServiceBlocker =
  | 'kyc_required'
  | 'account_closing'
  | 'account_on_hold'
  | 'service_unavailable'
  | 'service_paused';

/** Returns a function that tells why a service cannot be used. The server enforces the same. */
export function useServiceBlocker(): (
  service: Service,
) => ServiceBlocker | null {
  const {kyc_status} = useProfile();
  const capabilities = useCapabilities();
  const settings = useBusinessSettings().data;
  const wallet = useWallet().data;
  return service => {
    if (kyc_status !== 'approved') return 'kyc_required';
    if (wallet?.closure) return 'account_closing';
    if (wallet?.is_on_hold) return 'account_on_hold';
    if (capabilities && !capabilities.services.includes(service))
      return 'service_unavailable';
    return settings?.paused_services.includes(service)
      ? 'service_paused'
      : null;
  };
}
