import {serialize} from 'node:v8';

import fc from 'fast-check';

import {
  CALLS,
  MAX_TABLE_BASE64_LENGTH,
  REFUSAL_REASONS,
  tableFileSchema,
} from '@contract';
import {setUpCallFixture} from '@test/support/calls/call-fixture';
import {CALL_TABLE, getCallRow} from '@test/support/calls/call-table';
import {describeMutation, listMutations} from '@test/support/calls/mutations';

/** Per row, how many of the mutations that pass the schema are sent. `Infinity` sends all. */
const ACCEPTED_SAMPLE_SIZE = Number(process.env.KHIDKI_MUTATION_COUNT ?? 6);
const REJECTED_SAMPLE_SIZE = 1;

/** A photo is the longest string that a callable takes, except for a table file. */
const MAX_STRING_LENGTH = 1_000_000;
const MAX_ITEM_COUNT = 100;

const {fixture, attemptCall} = setUpCallFixture();

function sampleItems(items, maxCount) {
  const length = Math.min(items.length, maxCount);
  return fc.sample(
    fc.shuffledSubarray(items, {minLength: length, maxLength: length}),
    {numRuns: 1, unbiased: true},
  )[0];
}

/** Parses every mutation, and samples those that `schema` rejects and those that give the handler a distinct input. */
function selectMutations(schema, validInput) {
  const acceptedByOutput = new Map();
  const rejected = [];
  for (const mutation of listMutations(validInput)) {
    const {success, data} = schema.safeParse(mutation.input);
    if (success)
      acceptedByOutput.set(serialize(data).toString('base64'), mutation);
    else rejected.push(mutation);
  }
  return [
    ...sampleItems([...acceptedByOutput.values()], ACCEPTED_SAMPLE_SIZE),
    ...sampleItems(rejected, REJECTED_SAMPLE_SIZE),
  ];
}

/** Numbers that a callable's reply cannot encode, and strings that are not valid UTF-8, which Firestore requires. */
function listUnencodableValues(value) {
  if (typeof value === 'number') return Number.isFinite(value) ? [] : [value];
  if (typeof value === 'string') return value.isWellFormed() ? [] : [value];
  return Object.values(value ?? {}).flatMap(listUnencodableValues);
}

function hasOversizedValue(value) {
  if (typeof value === 'string') return value.length > MAX_STRING_LENGTH;
  const children = Object.values(value ?? {});
  return children.length > MAX_ITEM_COUNT || children.some(hasOversizedValue);
}

function expectCleanOutcome(outcome) {
  expect(listUnencodableValues(outcome)).toEqual([]);
  if (!outcome.refusal) return;
  expect(REFUSAL_REASONS).toContain(outcome.refusal.reason);
  expect(outcome.writes).toEqual([]);
}

test.each(CALL_TABLE)(
  '$name answers a mutated input with a result, or a named refusal and no write (row $#)',
  async ({name, callerName, buildInput}) => {
    const failures = [];
    for (const mutation of selectMutations(
      CALLS[name].input,
      buildInput(fixture),
    )) {
      try {
        expectCleanOutcome(
          await attemptCall(fixture[callerName].claims, name, mutation.input),
        );
      } catch (error) {
        failures.push(`${describeMutation(mutation)}: ${error.message}`);
      }
    }
    expect(failures).toEqual([]);
  },
);

test('a table file is bounded by its own limit', () => {
  const base64 = 'A'.repeat(MAX_TABLE_BASE64_LENGTH + 1);
  const {error} = tableFileSchema.safeParse({file_name: base64, base64});
  expect(error.issues.map(({path}) => path)).toEqual([
    ['file_name'],
    ['base64'],
  ]);
});

test.each(CALL_TABLE.filter(({name}) => CALLS[name].input !== tableFileSchema))(
  '$name passes no oversized string or array to its handler (row $#)',
  ({name, buildInput}) => {
    const unboundedMutations = listMutations(buildInput(fixture))
      .filter(({value}) => hasOversizedValue(value))
      .filter(({input}) =>
        hasOversizedValue(CALLS[name].input.safeParse(input).data),
      );
    expect(unboundedMutations.map(describeMutation)).toEqual([]);
  },
);

test('register ignores server-owned fields in its input', async () => {
  const input = {
    ...getCallRow('register').buildInput(fixture),
    role: 'admin',
    kyc_status: 'approved',
  };
  const {result, writes} = await attemptCall(undefined, 'register', input);
  expect(
    writes.find(({path}) => path === `users/${result.id}`).data,
  ).toMatchObject({role: 'retailer', kyc_status: 'pending'});
});

test.each([
  ['in a commit', 'closeTicket', 'update'],
  ['outside a commit', 'dismissPartnerAlert', 'delete'],
  ['to Auth', 'resetCredentials', 'updateUser'],
])('the write recorder detects a write %s', async (_, name, expectedMethod) => {
  const {callerName, buildInput} = getCallRow(name);
  const {writes} = await attemptCall(
    fixture[callerName].claims,
    name,
    buildInput(fixture),
  );
  expect(writes.map(({method}) => method)).toContain(expectedMethod);
});
