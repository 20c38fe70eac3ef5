import {RequestError} from '@api/errors';

import {findMissingStep} from './missing-step';

test.each([
  [{reason: 'agent_fingerprint_required'}, 'agent_daily_fingerprint'],
  [{reason: 'location_required'}, 'agent_location'],
  [{field: 'customer_mobile', code: 'required'}, 'aeps_customer_mobile'],
  [{code: 'customer_otp_required'}, 'aeps_otp_above_paise'],
  [{code: 'id_document_required'}, 'remitter_id_document'],
  [{code: 'transfer_otp_required'}, 'transfer_otp'],
  [{field: 'name', code: 'required'}, null],
  [{reason: 'otp_wrong', field: 'otp'}, null],
])('the refusal %j names the step %s', (details, expectedStep) => {
  const error = new RequestError('refused', {
    reason: 'invalid_input',
    ...details,
  });
  expect(findMissingStep(error)).toBe(expectedStep);
});
