import { deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';

import { RECORD_BUILDERS } from '../support/serverRecords';
import { addTimestamp, createRulesEnvironment, isAllowed } from './environment';

let rules;

beforeAll(async () => {
  rules = await createRulesEnvironment();
});
afterAll(() => rules.cleanUp());

const saveRecord = (client, name, record) =>
  setDoc(doc(client, rules.root, name, record.id), addTimestamp(record));

async function seedRecord(name, fields) {
  const record = RECORD_BUILDERS[name](fields);
  await rules.seedDocuments({ [`${rules.root}/${name}/${record.id}`]: record });
  return record;
}

describe.each([
  ['an item', 'items', {}, ['owner']],
  ['an item cost', 'itemCosts', {}, ['owner']],
  ['an account', 'accounts', {}, ['owner']],
  ['a supplier', 'parties', { type: 'supplier' }, ['owner']],
  ['a customer', 'parties', { type: 'customer' }, ['owner', 'staff']],
  ['an estimate', 'estimates', {}, ['owner', 'staff']],
])('%s', (_description, name, fields, expectedWriters) => {
  const findEditors = (record) =>
    rules.findAllowedActors((client) => saveRecord(client, name, { ...record, deleted: true, updatedAt: 2 }));

  it(`can be created by [${expectedWriters}] only`, async () => {
    const creators = await rules.findAllowedActors((client, actor) =>
      saveRecord(client, name, RECORD_BUILDERS[name]({ ...fields, createdBy: actor })),
    );

    expect(creators).toEqual(expectedWriters);
  });

  it("cannot be created in another user's name", async () => {
    const creators = await rules.findAllowedActors((client) =>
      saveRecord(client, name, RECORD_BUILDERS[name]({ ...fields, createdBy: 'anotherUser' })),
    );

    expect(creators).toEqual([]);
  });

  it(`can be edited by [${expectedWriters}] only when staff created it`, async () => {
    expect(await findEditors(await seedRecord(name, { ...fields, createdBy: 'staff' }))).toEqual(
      expectedWriters,
    );
  });

  it.each(['owner', 'accountant', 'removed'])(
    'can be edited by the owner only when %s created it',
    async (createdBy) => {
      expect(await findEditors(await seedRecord(name, { ...fields, createdBy }))).toEqual(['owner']);
    },
  );

  it('cannot be given another creator', async () => {
    const record = await seedRecord(name, { ...fields, createdBy: 'anotherUser' });

    const editors = await rules.findAllowedActors((client, actor) =>
      saveRecord(client, name, { ...record, createdBy: actor }),
    );

    expect(editors).toEqual([]);
  });

  it('cannot be deleted', async () => {
    const { id } = await seedRecord(name, { ...fields, createdBy: 'staff' });

    expect(await rules.findAllowedActors((client) => deleteDoc(doc(client, rules.root, name, id)))).toEqual(
      [],
    );
  });
});

describe('the business', () => {
  it('can be edited by the owner only', async () => {
    const editors = await rules.findAllowedActors((client) =>
      updateDoc(doc(client, rules.root), addTimestamp({ name: 'Corner Bakery', updatedAt: 2 })),
    );

    expect(editors).toEqual(['owner']);
  });

  it.each(['id', 'ownerId'])('keeps its %s', async (field) => {
    const update = updateDoc(doc(rules.clients.owner, rules.root), addTimestamp({ [field]: 'staff' }));

    expect(await isAllowed(update)).toBe(false);
  });

  it('cannot be created', async () => {
    const creators = await rules.findAllowedActors((client, actor) =>
      setDoc(doc(client, 'businesses/new'), addTimestamp({ ...rules.business, id: 'new', ownerId: actor })),
    );

    expect(creators).toEqual([]);
  });

  it('cannot be deleted', async () => {
    expect(await rules.findAllowedActors((client) => deleteDoc(doc(client, rules.root)))).toEqual([]);
  });
});

describe.each([
  'users',
  'loginCodes',
  'invites',
  'invitationLimits',
  '{business}/members',
  '{business}/revocations',
  '{business}/counters',
  '{business}/vouchers',
  '{business}/staffVouchers',
  '{business}/rejectedVouchers',
  '{business}/discardedVouchers',
  '{business}/openingStocks',
  '{business}/upgrades',
  '{business}/attachments',
  '{business}/attachments/proof/chunks',
])('server-written collection %s', (template) => {
  const getReference = (client, id) => doc(client, template.replace('{business}', rules.root), id);

  beforeAll(() =>
    rules.seedDocuments({ [getReference(rules.clients.owner, 'existing').path]: { createdBy: 'owner' } }),
  );

  it("denies a write under the caller's own user id", async () => {
    const writers = await rules.findAllowedActors((client, actor) =>
      setDoc(getReference(client, actor), { role: 'owner', removedAt: null, createdBy: actor }),
    );

    expect(writers).toEqual([]);
  });

  it('denies update', async () => {
    const editors = await rules.findAllowedActors((client) =>
      updateDoc(getReference(client, 'existing'), { note: '' }),
    );

    expect(editors).toEqual([]);
  });

  it('denies delete', async () => {
    expect(await rules.findAllowedActors((client) => deleteDoc(getReference(client, 'existing')))).toEqual(
      [],
    );
  });
});
