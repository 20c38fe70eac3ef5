import {useQuery} from '@tanstack/react-query';

import {callFunction} from '@api/call';
import {SECOND_MS, type TopupRequest} from '@contract';

const POLL_INTERVAL_MS = 8 * SECOND_MS;

/** Makes the server ask the partner while a QR is on screen. The result arrives through the live document. */
export function usePaymentPolling({id, qr}: TopupRequest): void {
  useQuery({
    queryKey: ['payment-polling', id],
    queryFn: () => callFunction('checkTopup', {topup_id: id}),
    enabled: qr?.is_tracked === true,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
}
