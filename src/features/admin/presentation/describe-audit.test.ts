import {readdirSync, readFileSync} from 'node:fs';

import {addPreviousValues} from '@contract';
import {initializeTranslations} from '@i18n/i18n';

import {describeAction, describeDetails} from './describe-audit';

beforeAll(initializeTranslations);

/** An `action` field, or the last argument of a wrapper such as `auditAdminAction`. */
const ACTION_LITERAL = /\b(?:action: |audit\w+\([^)]*)'(\w+)'/g;

function listRecordedActions(directory) {
  return readdirSync(directory, {recursive: true})
    .filter(path => /(?<!\.test)\.ts$/.test(path))
    .map(path => readFileSync(`${directory}/${path}`, 'utf8'))
    .flatMap(source => [...source.matchAll(ACTION_LITERAL)])
    .map(match => match[1]);
}

test('every recorded action has a label', () => {
  const actions = ['functions/src', 'scripts'].flatMap(listRecordedActions);
  expect(actions).toEqual(
    expect.arrayContaining(['adjustWallet', 'closeTicket', 'createAdmin']),
  );
  expect(
    actions.filter(action => describeAction(action) === action),
  ).toStrictEqual([]);
});

test('a slab is described by its range and rate', () => {
  const details = {
    service: 'dmt',
    min_paise: 10_000,
    max_paise: 100_000,
    type: 'percent',
    value: 0.35,
  };
  expect(describeDetails(details)).toContainEqual({
    label: '₹100 to ₹1,000',
    value: '0.35%',
  });
});

test('internal ids are omitted', () => {
  expect(describeDetails({previous_parent_id: 'abc'})).toEqual([]);
});

test('free text is not translated', () => {
  expect(describeDetails({company_name: 'approved'})).toEqual([
    {label: 'Company name', value: 'approved'},
  ]);
});

test('a changed field shows both values', () => {
  expect(
    describeDetails({pan_fee_paise: 11_000, previous_pan_fee_paise: 10_700}),
  ).toEqual([{label: 'PAN fee', value: '₹107 → ₹110'}]);
});

test('a field that had no value says so', () => {
  expect(
    describeDetails({min_app_version: '2.0.0', previous_min_app_version: null}),
  ).toEqual([{label: 'Minimum app version', value: 'Not set → 2.0.0'}]);
});

test('an edited slab shows the rate that it replaced', () => {
  const slab = {
    service: 'dmt',
    min_paise: 10_000,
    max_paise: 100_000,
    type: 'percent',
    value: 0.35,
  };
  expect(
    describeDetails(addPreviousValues(slab, {...slab, value: 0.3})),
  ).toContainEqual({label: 'Before: ₹100 to ₹1,000', value: '0.3%'});
});
