import {useLiveDocument} from '@api/useLive';
import type {DuesPair} from '@contract';
import {useProfile} from '@providers/profile.context';
import {getDuesSource} from '@shared/dues/dues.sources';

/** The live dues of `pair`, with the signed-in agent's side and the other party. */
export function useDues(pair: DuesPair) {
  const query = useLiveDocument(getDuesSource(pair));
  const isLender = useProfile().id === pair.lender_id;
  return {
    query,
    side: isLender ? 'lender' : 'borrower',
    party: (isLender ? query.data?.borrower : query.data?.lender) ?? null,
  } as const;
}
