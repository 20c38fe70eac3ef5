import {type AgentNotice, MINUTE_MS} from '@contract';
import {useNow} from '@utils/useNow';

import {useBusinessSettings} from './useBusinessSettings';

/** The admin's notice to agents; `null` if there is none, or once it has expired. */
export function useNotice(): AgentNotice | null {
  const notice = useBusinessSettings().data?.notice;
  const now = useNow(MINUTE_MS);
  return notice && now < notice.expires_at ? notice : null;
}
