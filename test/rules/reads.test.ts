import {
  collection,
  collectionGroup,
  doc,
  documentId,
  getDoc,
  getDocs,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { BOOKKEEPERS, createRulesEnvironment, isAllowed, MEMBERS } from './environment';

/** Path under the business, who may get the document, and who may list its collection. */
const BUSINESS_READS = [
  ['members/owner', MEMBERS, MEMBERS],
  ['items/bulb', MEMBERS, MEMBERS],
  ['itemCosts/bulb', BOOKKEEPERS, BOOKKEEPERS],
  ['accounts/cash', BOOKKEEPERS, BOOKKEEPERS],
  ['parties/customer', MEMBERS, BOOKKEEPERS],
  ['parties/supplier', BOOKKEEPERS, BOOKKEEPERS],
  ['estimates/quotation', MEMBERS, MEMBERS],
  ['vouchers/sale', BOOKKEEPERS, BOOKKEEPERS],
  ['staffVouchers/sale', MEMBERS, MEMBERS],
  ['rejectedVouchers/sale', ['owner'], ['owner']],
  ['attachments/saleProof', MEMBERS, BOOKKEEPERS],
  ['attachments/purchaseProof', BOOKKEEPERS, BOOKKEEPERS],
  ['attachments/saleProof/chunks/0', [], []],
  ['counters/vouchers', [], []],
  ['revocations/removed', [], []],
  ['discardedVouchers/sale', [], []],
  ['openingStocks/opening', [], []],
  ['upgrades/openingStocks', [], []],
  ['unknown/document', [], []],
];

let rules;

beforeAll(async () => {
  rules = await createRulesEnvironment();
  await rules.seedDocuments({
    [`${rules.root}/parties/customer`]: { type: 'customer' },
    [`${rules.root}/parties/supplier`]: { type: 'supplier' },
    [`${rules.root}/attachments/saleProof`]: { isVisibleToStaff: true },
    [`${rules.root}/attachments/purchaseProof`]: { isVisibleToStaff: false },
  });
});
afterAll(() => rules.cleanUp());

const findGetters = (path) => rules.findAllowedActors((client) => getDoc(doc(client, path)));
const findListers = (path, ...constraints) =>
  rules.findAllowedActors((client) => getDocs(query(collection(client, path), ...constraints)));

describe.each(BUSINESS_READS)('%s', (path, expectedGetters, expectedListers) => {
  it(`allows get for [${expectedGetters}] only`, async () => {
    expect(await findGetters(`${rules.root}/${path}`)).toEqual(expectedGetters);
  });

  it(`allows an unfiltered list for [${expectedListers}] only`, async () => {
    const collectionPath = path.slice(0, path.lastIndexOf('/'));

    expect(await findListers(`${rules.root}/${collectionPath}`)).toEqual(expectedListers);
  });
});

describe('filtered lists', () => {
  it.each([
    ['parties', 'type', 'customer', MEMBERS],
    ['parties', 'type', 'supplier', BOOKKEEPERS],
    ['attachments', 'isVisibleToStaff', true, MEMBERS],
    ['attachments', 'isVisibleToStaff', false, BOOKKEEPERS],
  ])('allows paging %s where %s is %s for %j only', async (name, field, value, expectedListers) => {
    const constraints = [where(field, '==', value), orderBy('serverUpdatedAt'), orderBy(documentId())];

    expect(await findListers(`${rules.root}/${name}`, ...constraints)).toEqual(expectedListers);
  });

  it.each(['members', 'vouchers', 'items'])('denies a collection group query on %s', async (name) => {
    expect(await rules.findAllowedActors((client) => getDocs(collectionGroup(client, name)))).toEqual([]);
  });
});

describe('single documents', () => {
  it('allows members to get the business', async () => {
    expect(await findGetters(rules.root)).toEqual(MEMBERS);
  });

  it('allows a removed member to get their own member document', async () => {
    expect(await findGetters(`${rules.root}/members/removed`)).toEqual([...MEMBERS, 'removed']);
  });

  it('allows a user to get their own member document of a deleted business', async () => {
    expect(await findGetters('businesses/deleted/members/staff')).toEqual(['staff']);
  });

  it('allows members to get a party that does not exist', async () => {
    expect(await findGetters(`${rules.root}/parties/missing`)).toEqual(MEMBERS);
  });

  it('allows only its user to get a user document', async () => {
    expect(await findGetters('users/staff')).toEqual(['staff']);
  });
});

describe('top-level collections', () => {
  it.each(['loginCodes', 'invites', 'invitationLimits'])('denies get on %s', async (name) => {
    expect(await findGetters(`${name}/owner`)).toEqual([]);
  });

  it.each(['businesses', 'users', 'loginCodes', 'invites', 'invitationLimits'])(
    'denies list on %s',
    async (name) => {
      expect(await findListers(name)).toEqual([]);
    },
  );
});

it.each(['password', 'anonymous'])('denies the owner a session of the %s provider', async (provider) => {
  const client = rules.createClient('owner', { firebase: { sign_in_provider: provider } });

  expect(await isAllowed(getDoc(doc(client, rules.root)))).toBe(false);
});
