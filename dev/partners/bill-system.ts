import type {Firestore} from 'firebase-admin/firestore';

import type {Biller, BillSystemMarks} from '@contract';
import type {BillComplaints} from '@server/partners/bills.partner';

import {buildField, findSampleBiller} from './bills-catalogue';
import {generateDigits} from './network';
import {definePartnerSwitch} from './switches';

/** The word SAMPLE in a frame. */
const SAMPLE_IMAGE = {
  png_base64:
    'iVBORw0KGgoAAAANSUhEUgAAAHQAAAAsCAAAAACRLMNhAAAAaUlEQVR42u3WQQrAIAxEUe9/ad2GoDKaKCJ/NrVQfQgTaCnky9SLAQUFjaG92e2t7dN+7y8wOg/0Luo3KcgMlYoEehT1h66+h9sLmorOCrRTHKlIoEdRdfjV4my3FzQN5RcUFPRdlHyVBikwVUacwM8KAAAAAElFTkSuQmCC',
  aspect_ratio: 29 / 11,
};

const DISTRICT_FIELD = buildField('District', {
  options: [
    {value: 'north-1', label: 'Sample North'},
    {value: 'south-2', label: 'Sample South'},
  ],
});

const readTerms = definePartnerSwitch('biller_terms', [
  'plain',
  'fee_list_and_payer',
]);
const readMarks = definePartnerSwitch('bill_marks', ['none', 'sample']);
const readComplaintStatus = definePartnerSwitch('bill_complaint', [
  'open',
  'resolved',
  'rejected',
  'unreachable',
]);

export async function readStandInBiller(
  db: Firestore,
  billerId: string,
): Promise<Biller | null> {
  const biller = findSampleBiller(billerId);
  if (!biller || (await readTerms(db)) === 'plain') return biller;
  return {
    ...biller,
    fields: [DISTRICT_FIELD, ...biller.fields],
    requires_payer_name: true,
    fee_bands: [
      {min_paise: 0, flat_paise: 590, basis_points: 0},
      {min_paise: 100_001, flat_paise: 1770, basis_points: 0},
    ],
  };
}

export async function readStandInMarks(
  db: Firestore,
): Promise<BillSystemMarks | null> {
  if ((await readMarks(db)) === 'none') return null;
  return {
    brand: {...SAMPLE_IMAGE, label: 'Sample bill system'},
    assurance: {...SAMPLE_IMAGE, label: 'Sample assured'},
  };
}

export function createStandInComplaints(db: Firestore): BillComplaints {
  return {
    raiseComplaint: async () => ({complaintId: `SAMPLE${generateDigits(9)}`}),
    async queryComplaint({agentId}) {
      const status = await readComplaintStatus(db, agentId);
      if (status === 'unreachable')
        throw new Error('Stand-in complaint timeout');
      return {
        status,
        assignedTo: 'Sample Biller Desk',
        remarks: status === 'open' ? null : 'Sample remarks',
      };
    },
  };
}
