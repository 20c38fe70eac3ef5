import {randomUUID} from 'node:crypto';

import {DEFAULT_BUSINESS_SETTINGS, type PanChange} from '@contract';
import {SCHEDULED_JOBS} from '@server/jobs';

import {SAMPLE_AADHAAR} from './aeps.seed';
import type {FeatureSeed} from './seed.types';

/** A grey PNG of 8 by 8 pixels. */
export const SAMPLE_DOCUMENT =
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAAAAADhZOFXAAAADklEQVR4nGPYAAUMlDEAMKIsAZ/h3zIAAAAASUVORK5CYII=';

/** The stand-in reports the earlier days' applications as accepted, and the last as processing. */
const NEW_PAN_DAY_INDEXES = [4, 19];
const CORRECTION_DAY_INDEX = 12;

/** A valid `submitPan` input for a new PAN, with a new `client_ref`. */
export function buildPanInput(pin: string) {
  return {
    client_ref: randomUUID(),
    pin,
    kind: 'new',
    fee_paise: DEFAULT_BUSINESS_SETTINGS.pan_fee_paise,
    consent: true,
    applicant: {
      first_name: 'Sample',
      middle_name: '',
      last_name: 'Applicant',
      birth_date: '1990-08-15',
      gender: 'female',
      father_name: 'Sample Father',
      mother_name: 'Sample Mother',
      mobile: '8123456789',
      email: 'applicant@example.com',
      street: '1 Sample Street',
      town: 'Pune',
      postal_code: '411001',
      state: 'MH',
      aadhaar: SAMPLE_AADHAAR,
    },
    documents: {
      identity_proof: SAMPLE_DOCUMENT,
      address_proof: SAMPLE_DOCUMENT,
      birth_proof: SAMPLE_DOCUMENT,
      photo: SAMPLE_DOCUMENT,
      signature: SAMPLE_DOCUMENT,
    },
  } as const;
}

export function buildPanCorrectionInput(pin: string) {
  const input = buildPanInput(pin);
  const changes: PanChange[] = ['name'];
  return {
    ...input,
    kind: 'correction',
    correction: {pan: 'ABCPD1234Z', changes},
    documents: {...input.documents, change_proof: SAMPLE_DOCUMENT},
  } as const;
}

export const panSeed: FeatureSeed = {
  async seedDay({retailer}, dayIndex) {
    if (NEW_PAN_DAY_INDEXES.includes(dayIndex))
      await retailer.call('submitPan', buildPanInput(retailer.pin));
    if (dayIndex === CORRECTION_DAY_INDEX)
      await retailer.call('submitPan', buildPanCorrectionInput(retailer.pin));
  },
  seedAfterHistory: ({dependencies}) =>
    SCHEDULED_JOBS.refreshPanApplications.run(dependencies),
};
