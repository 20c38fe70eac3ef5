import {LANGUAGES} from '../locales';
import {describeSpokenResult} from './speech';

const describeResult = (service, status, language = 'en') =>
  describeSpokenResult({service, status, amount_paise: 110_000}, language);

test.each([
  ['aeps_cw', 'success', '₹1,100 withdrawn.'],
  ['dmt', 'success', 'Money transfer of ₹1,100 was successful.'],
  ['aeps_be', 'success', 'Balance enquiry is done.'],
  ['matm', 'failed', 'Micro ATM failed.'],
  ['dmt', 'reversed', 'Money transfer was reversed.'],
  ['dmt', 'pending', 'Money transfer is pending. The result has not come yet.'],
])('%s with status %s is spoken as "%s"', (service, status, expected) => {
  expect(describeResult(service, status)).toBe(expected);
});

test.each(LANGUAGES)('in %s, only a success names the amount', language => {
  const statuses = ['success', 'pending', 'failed', 'reversed'];
  expect(
    statuses.filter(status =>
      describeResult('aeps_cw', status, language).includes('₹1,100'),
    ),
  ).toEqual(['success']);
});

test.each(['success', 'failed'])(
  'status %s in review is spoken as pending',
  status => {
    const transaction = {
      service: 'aeps_cw',
      status,
      amount_paise: 110_000,
      in_review: true,
    };
    expect(describeSpokenResult(transaction, 'en')).toBe(
      'Aadhaar withdrawal is pending. The result has not come yet.',
    );
  },
);
