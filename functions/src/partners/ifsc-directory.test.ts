import {lookUpIfsc} from './ifsc-directory';

test.each([
  ['SBIN0001234', 'listed', 'State Bank of India'],
  ['BARB0BUPGBX', 'listed', 'Baroda Uttar Pradesh Gramin Bank'],
  ['SBIN0RRCHGB', 'listed', 'Chhattisgarh Rajya Gramin Bank'],
  ['YESB0ADB002', 'listed', 'Amravati District Central Co-operative Bank'],
  ['WBSC0KPCB01', 'listed', 'Kolkata Police Co-operative Bank'],
  ['SYNB0000445', 'merged', 'Canara Bank'],
  ['ALLA0211284', 'merged', 'Indian Bank'],
  ['SBBJ0010004', 'merged', 'State Bank of India'],
  ['SBIN0999999', 'unlisted', 'State Bank of India'],
  ['QQQQ0001234', 'unlisted', null],
])('%s is %s, with bank name %s', async (ifsc, status, bank_name) => {
  expect(await lookUpIfsc(ifsc)).toEqual({status, bank_name});
});
