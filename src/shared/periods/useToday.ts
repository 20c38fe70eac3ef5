import {istDay, MINUTE_MS} from '@contract';
import {useNow} from '@utils/useNow';

/** The current IST day. It changes at midnight while the screen is open. */
export function useToday(): string {
  return istDay(useNow(MINUTE_MS));
}
