import {readdirSync, readFileSync} from 'node:fs';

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
