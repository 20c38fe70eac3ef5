import {buildWithdrawalInput} from '@dev/seed/aeps.seed';

export const SAMPLE_PERSONAL_DETAILS = {
  birth_date: '1990-08-15',
  street: '7 Sample Lane',
  town: 'Sample Town',
  district: 'Sample District',
  postal_code: '411001',
  state: 'MH',
};

/** The fields that every eKYC call takes, with a new capture. */
export function buildEkycInput() {
  const {aadhaar, bank_id, location, pid_xml} = buildWithdrawalInput();
  return {aadhaar, bank_id, location, pid_xml, consent: true};
}
