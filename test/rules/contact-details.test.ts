import fc from 'fast-check';
import {deleteField, doc, updateDoc} from 'firebase/firestore';

import {getDatabase} from '@api/firestore-connection';
import {
  contactDetailsSchema,
  HOUR_MS,
  shopNameSchema,
  STATE_CODES,
} from '@contract';
import {createSampleUser} from '@dev/seed/sample-user';
import {saveContactDetails} from '@features/profile/data/contact.remote';

import {CALLERS} from './callers';
import {isAllowed, setUpRulesProject} from './rules-project';

jest.mock('@api/firestore-connection', () => ({
  ...jest.requireActual('@api/firestore-connection'),
  getDatabase: jest.fn(),
}));

const WRITABLE_FIELDS = ['shop_name', 'email', 'state', 'search_tokens'];
const OWNER = CALLERS.owner.user;

const {dependencies, listAllowedCallers, signInAs} = setUpRulesProject();
const ownerRef = dependencies.db.doc('users/owner');

beforeAll(() => signInAs('owner'));
beforeEach(() => ownerRef.set(OWNER));

/** Saves `edits` as the Profile screen does: through the form's schema and the app's write. */
function canSave(edits, profile = OWNER) {
  const details = contactDetailsSchema.parse({...profile, ...edits});
  return isAllowed(saveContactDetails(profile, details));
}

/** Writes `changes` without the app's validation. */
function canUpdate(changes) {
  return isAllowed(updateDoc(doc(getDatabase(), ownerRef.path), changes));
}

/** `length` code points from `firstCodePoint`, in words of 12, so that no two search tokens are equal. */
function buildDistinctWords(length, firstCodePoint) {
  return Array.from({length}, (_, index) =>
    index % 13 === 12 ? ' ' : String.fromCodePoint(firstCodePoint + index),
  ).join('');
}

test('only the owner can change contact details', async () => {
  const callers = await listAllowedCallers((firestore, userId) =>
    updateDoc(doc(firestore, 'users', userId), {email: 'new@example.com'}),
  );
  expect(callers).toEqual(['owner']);
});

describe('the app can save', () => {
  test.each([
    ['a Hindi shop name', {shop_name: 'नमूना जन सेवा केंद्र'}],
    ['a Hindi shop name of 120 characters', {shop_name: 'क'.repeat(120)}],
    ['a shop name with a joiner', {shop_name: 'नमूना क्\u200dषेत्र'}],
    [
      'a shop name with punctuation and an emoji',
      {shop_name: 'M/s "Sample" & Co. 🙏'},
    ],
    ['a shop name of one character', {shop_name: 'S'}],
    [
      'an email with a tag and subdomains',
      {email: "o'sample+shop@mail.example.com"},
    ],
    ['an email of 254 characters', {email: '@example.com'.padStart(254, 'a')}],
  ])('%s', async (_, edits) => {
    expect(await canSave(edits)).toBe(true);
  });

  test.each(STATE_CODES)('state %s', async state => {
    expect(await canSave({state})).toBe(true);
  });

  test('the search tokens of the longest name and shop name', async () => {
    const profile = {...OWNER, name: buildDistinctWords(80, 0x4e00)};
    expect(
      await canSave({shop_name: buildDistinctWords(120, 0x5e00)}, profile),
    ).toBe(true);
  });

  test('any shop name that the form accepts', async () => {
    const shopNameArbitrary = fc
      .string({unit: 'binary', maxLength: 60})
      .filter(text => shopNameSchema.safeParse(text).success);
    await fc.assert(
      fc.asyncProperty(shopNameArbitrary, async shopName => {
        expect(await canSave({shop_name: shopName})).toBe(true);
      }),
      {numRuns: 25},
    );
  });
});

describe('the rules deny', () => {
  test.each([
    ['an empty shop name', {shop_name: ''}],
    ['a blank shop name', {shop_name: '   '}],
    ['a shop name of 121 characters', {shop_name: 'क'.repeat(121)}],
    ['a shop name with a line feed', {shop_name: 'Sample\nShop'}],
    ['a shop name with a printer escape', {shop_name: 'Sample\u001b@'}],
    [
      'a shop name with a C1 control character',
      {shop_name: 'Sample\u0085Shop'},
    ],
    ['a shop name with a line separator', {shop_name: 'Sample\u2028Shop'}],
    [
      'a shop name with a right-to-left override',
      {shop_name: 'Sample\u202eShop'},
    ],
    ['a shop name that is a number', {shop_name: 5}],
    ['a shop name that is a list', {shop_name: ['Sample']}],
    ['an email without a domain', {email: 'sample@'}],
    ['an email with a space', {email: 'sample shop@example.com'}],
    ['an email of 255 characters', {email: '@example.com'.padStart(255, 'a')}],
    ['a null email', {email: null}],
    ['an unknown state', {state: 'XX'}],
    ['a state in lower case', {state: 'mh'}],
    ['search tokens without the mobile', {search_tokens: ['sample']}],
    ['search tokens that are a string', {search_tokens: OWNER.mobile}],
    ['search tokens that are a map', {search_tokens: {[OWNER.mobile]: true}}],
    [
      '401 search tokens',
      {search_tokens: [OWNER.mobile, ...Array(400).fill('a')]},
    ],
    [
      'an oversized search token',
      {search_tokens: [OWNER.mobile, 'a'.repeat(3000)]},
    ],
    [
      'a search token that is a map',
      {search_tokens: [OWNER.mobile, {text: 'a'}]},
    ],
    ['a search token that is a number', {search_tokens: [OWNER.mobile, 5]}],
    [
      'a contact field together with the role',
      {email: 'new@example.com', role: 'admin'},
    ],
    ['an unknown field', {is_premium: true}],
  ])('%s', async (_, changes) => {
    expect(await canUpdate(changes)).toBe(false);
  });

  test.each(WRITABLE_FIELDS)('the removal of %s', async field => {
    expect(await canUpdate({[field]: deleteField()})).toBe(false);
  });

  test('a change to any other field that the server stores', async () => {
    const {id} = await createSampleUser(dependencies);
    const storedUser = (await dependencies.db.doc(`users/${id}`).get()).data();
    const serverFields = Object.keys(storedUser).filter(
      field => !WRITABLE_FIELDS.includes(field),
    );
    const deniedFields = [];
    for (const field of serverFields) {
      // This value is also a search token, so a changed mobile passes every other check.
      if (!(await canUpdate({[field]: 'sample'}))) deniedFields.push(field);
    }
    expect(deniedFields).toEqual(serverFields);
  });
});

describe('the PIN lock', () => {
  test('denies a change while it runs', async () => {
    await ownerRef.update({locked_until: Date.now() + HOUR_MS});
    expect(await canSave({email: 'new@example.com'})).toBe(false);
  });

  test('allows a change after it expires', async () => {
    await ownerRef.update({locked_until: Date.now() - HOUR_MS});
    expect(await canSave({email: 'new@example.com'})).toBe(true);
  });
});
