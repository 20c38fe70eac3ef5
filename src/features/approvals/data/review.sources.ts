import type {DocumentSource} from '@api/sources';
import type {TopupRequest} from '@contract';

export function getReviewedTopupSource(
  topupId: string,
): DocumentSource<TopupRequest> {
  return {path: `topups/${topupId}`};
}
