import {DAY_MS, HOUR_MS, type PanStatus} from '@contract';
import type {PanPartner} from '@server/partners/pan.partner';

import {
  COMMON_OUTCOMES,
  generateDigits,
  partnerRecordsCollection,
  type StandInContext,
} from './network';
import {definePartnerSwitch} from './switches';

const readNextOutcome = definePartnerSwitch('next_pan_outcome', [
  ...COMMON_OUTCOMES,
  'documents_rejected',
  'provider_down',
]);
const readProgress = definePartnerSwitch('pan_progress', [
  'by_age',
  'processing',
  'accepted',
  'rejected',
  'unreachable',
]);

function getStatusByAge(ageMs: number): PanStatus {
  if (ageMs >= 3 * DAY_MS) return 'accepted';
  return ageMs >= HOUR_MS ? 'processing' : 'submitted';
}

/** The stand-in agency. It discards the applicant's details and documents. */
export function createStandInPan({
  db,
  clock,
  network,
}: StandInContext): PanPartner {
  return {
    id: 'sample-pan',
    queryStatus: query => network.queryStatus(query),

    async submit(request) {
      const scripted = await readNextOutcome(db, request.agent.id);
      return network.submit(request, scripted, {ack_no: generateDigits(15)});
    },

    async queryApplication({reference, agentId}) {
      const progress = await readProgress(db, agentId);
      if (progress === 'unreachable')
        throw new Error('Stand-in agency timeout');
      const record = (
        await partnerRecordsCollection(db).doc(reference).get()
      ).data();
      if (!record) throw new Error(`Unknown reference "${reference}"`);
      return {
        status:
          progress === 'by_age'
            ? getStatusByAge(clock.now() - record.received_at)
            : progress,
        ackNo: record.payload.ack_no,
        ...(progress === 'rejected' && {
          rejectionReason:
            'Sample reason: the name differs from the proof of identity.',
        }),
      };
    },
  };
}
