import { doc, setDoc, Timestamp, writeBatch } from 'firebase/firestore';
import omit from 'lodash/omit';

import { GST_RATES_BPS, LIMITS, MINUTE_MS, RESERVED_PREFIXES, SYSTEM_ACCOUNTS } from '../../src/domain';
import { buildItem, buildParty } from '../support/builders';
import { INVALID_PROFILE_FIELDS, INVALID_RECORD_FIELDS, RECORD_BUILDERS } from '../support/serverRecords';
import { addTimestamp, createRulesEnvironment, isAllowed } from './environment';

let rules;

beforeAll(async () => {
  rules = await createRulesEnvironment();
});
afterAll(() => rules.cleanUp());

const getReference = (...segments) => doc(rules.clients.owner, rules.root, ...segments);
const saveRecord = (name, record, id = record.id) =>
  isAllowed(setDoc(getReference(name, id), addTimestamp(record)));
const saveProfile = (fields) =>
  isAllowed(setDoc(getReference(), addTimestamp({ ...rules.business, ...fields })));

async function filterAllowed(values, save) {
  const allowedValues = [];
  for (const value of values) if (await save(value)) allowedValues.push(value);
  return allowedValues;
}

describe('record fields', () => {
  it.each(INVALID_RECORD_FIELDS)('denies an invalid value in %s.%s (case %#)', async (name, field, value) => {
    expect(await saveRecord(name, RECORD_BUILDERS[name]({ [field]: value }))).toBe(false);
  });

  it.each(Object.keys(RECORD_BUILDERS))('requires every field of %s', async (name) => {
    const record = RECORD_BUILDERS[name]();

    const optionalFields = await filterAllowed(Object.keys(record), (field) =>
      saveRecord(name, omit(record, field), record.id),
    );

    expect(optionalFields).toEqual([]);
  });

  it('allows values at the limits', async () => {
    const item = buildItem({
      name: 'च'.repeat(LIMITS.maxNameLength),
      barcode: '1'.repeat(LIMITS.maxCodeLength),
      saleRatePaise: LIMITS.maxAmountPaise,
      reorderLevelMilli: LIMITS.maxQtyMilli,
    });

    expect(await saveRecord('items', item)).toBe(true);
  });

  it('allows every GST rate of the rate picker', async () => {
    const allowedRates = await filterAllowed(GST_RATES_BPS, (gstRateBps) =>
      saveRecord('items', buildItem({ gstRateBps })),
    );

    expect(allowedRates).toEqual(GST_RATES_BPS);
  });

  it('denies an id field that differs from the document id', async () => {
    expect(await saveRecord('items', buildItem(), 'anotherId')).toBe(false);
  });

  it("denies a change of a party's type", async () => {
    const supplier = buildParty({ type: 'supplier' });
    await saveRecord('parties', supplier);

    expect(await saveRecord('parties', { ...supplier, type: 'customer' })).toBe(false);
  });

  it.each(['parties', 'accounts'])("denies a system account's id in %s", async (name) => {
    const allowedIds = await filterAllowed(Object.keys(SYSTEM_ACCOUNTS), (id) =>
      saveRecord(name, RECORD_BUILDERS[name]({ id })),
    );

    expect(allowedIds).toEqual([]);
  });

  it('denies a new account that claims to be a system account', async () => {
    expect(await saveRecord('accounts', RECORD_BUILDERS.accounts({ isSystem: true }))).toBe(false);
  });

  it('allows a batch of 500 records', async () => {
    const batch = writeBatch(rules.clients.owner);
    for (const item of Array.from({ length: 500 }, () => buildItem())) {
      batch.set(getReference('items', item.id), addTimestamp(item));
    }

    expect(await isAllowed(batch.commit())).toBe(true);
  });
});

describe('timestamps', () => {
  it.each([
    ['denies an older', 99, false],
    ['allows an equal', 100, true],
    ['allows a newer', 101, true],
  ])('%s updatedAt', async (_description, updatedAt, expected) => {
    const item = buildItem({ updatedAt: 100 });
    await saveRecord('items', item);

    expect(await saveRecord('items', { ...item, updatedAt })).toBe(expected);
  });

  it('allows an updatedAt 4 minutes ahead', async () => {
    expect(await saveRecord('items', buildItem({ updatedAt: Date.now() + 4 * MINUTE_MS }))).toBe(true);
  });

  it('denies an updatedAt 7 minutes ahead', async () => {
    expect(await saveRecord('items', buildItem({ updatedAt: Date.now() + 7 * MINUTE_MS }))).toBe(false);
  });

  it('denies a serverUpdatedAt that the client chose', async () => {
    const item = { ...buildItem(), serverUpdatedAt: Timestamp.fromMillis(1) };

    expect(await isAllowed(setDoc(getReference('items', item.id), item))).toBe(false);
  });
});

describe('profile fields', () => {
  it('allows a profile with every optional field set', async () => {
    const fields = {
      booksLockedThrough: '2026-03-31',
      logoAttachmentId: 'logo',
      terms: 'x'.repeat(LIMITS.maxTermsLength),
    };

    expect(await saveProfile(fields)).toBe(true);
  });

  it.each(INVALID_PROFILE_FIELDS)('denies an invalid %s (case %#)', async (field, value) => {
    expect(await saveProfile({ [field]: value })).toBe(false);
  });

  it('denies every reserved invoice prefix', async () => {
    expect(await filterAllowed(RESERVED_PREFIXES, (invoicePrefix) => saveProfile({ invoicePrefix }))).toEqual(
      [],
    );
  });

  it('denies a stale profile', async () => {
    expect(await saveProfile({ updatedAt: 0 })).toBe(false);
  });
});
