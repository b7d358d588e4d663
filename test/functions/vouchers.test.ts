import range from 'lodash/range';

import { VOUCHERS_PER_UPGRADE_PAGE } from '../../functions/src/vouchers/openingStocks';
import {
  createItemLine,
  createLine,
  createOpeningStock,
  createReversal,
  LIMITS,
  linkOpening,
  parseNumber,
} from '../../src/domain';
import { fromFirestoreDocument, toFirestoreDocument } from '../../src/domain/voucher/firestoreDocument';
import { buildItem, buildParty, buildPendingVoucher } from '../support/builders';
import { adminFirestore, readCollection, readDocument } from '../support/serverData';
import { buildCurrentContext, buildCurrentSale, createShop, retryWhileUnavailable } from './shop';

let shop;

beforeEach(async () => {
  shop = await createShop();
});

describe('finalizeInvoiceNumber', () => {
  it('reports the server time for an empty call', async () => {
    const startTime = Date.now();

    const { serverTime } = await shop.call('finalizeInvoiceNumber', { vouchers: [] });

    expect(serverTime).toBeGreaterThanOrEqual(startTime);
  });

  it('stores the voucher unchanged apart from its number, sequence and posting time', async () => {
    const sale = buildCurrentSale(shop.owner, { party: buildParty(), lines: [createItemLine(buildItem())] });

    const [{ number, postedAt }] = await shop.pushVouchers([sale]);

    expect(fromFirestoreDocument(await readDocument(`${shop.root}/vouchers/${sale.id}`))).toEqual({
      ...buildPendingVoucher(sale),
      number,
      sequence: 1,
      postedAt,
    });
  });

  it('gives a party created from a snapshot the server timestamp that devices page by', async () => {
    const party = buildParty();

    await shop.pushVouchers([buildCurrentSale(shop.owner, { party })]);

    expect(
      (await readDocument(`${shop.root}/parties/${party.id}`)).serverUpdatedAt.toMillis(),
    ).toBeGreaterThan(0);
  });

  it('refuses a voucher whose id is a path, and posts the next', async () => {
    const results = await shop.pushVouchers([
      { ...buildCurrentSale(shop.owner), id: 'a/b' },
      buildCurrentSale(shop.owner),
    ]);

    expect(results).toMatchObject([{ code: 'malformed' }, { sequence: 1 }]);
  });

  it('refuses a discarded voucher within a batch, and posts the next', async () => {
    const sales = [buildCurrentSale(shop.owner), buildCurrentSale(shop.owner)];
    await adminFirestore
      .doc(`${shop.root}/discardedVouchers/${sales[0].id}`)
      .set({ discardedAt: Date.now() });

    expect(await shop.pushVouchers(sales)).toMatchObject([
      { code: 'discardedByOwner' },
      { status: 'posted' },
    ]);
  });

  it('posts a bill of 500 lines', async () => {
    const lines = range(LIMITS.maxVoucherLines).map(() =>
      createItemLine(buildItem(), { note: 'x'.repeat(500) }),
    );

    expect(await shop.pushVouchers([buildCurrentSale(shop.owner, { lines })])).toMatchObject([
      { status: 'posted' },
    ]);
  });

  it('refuses each of 35 second cancellations, more than one query can filter on', async () => {
    const sales = range(35).map(() => buildCurrentSale(shop.owner));
    const buildReversals = () =>
      sales.map((sale) =>
        createReversal(buildCurrentContext(shop.owner), sale, {
          reason: 'Mistake',
          keepsPaymentsAsAdvance: false,
        }),
      );
    await shop.pushVouchers([...sales, ...buildReversals()]);

    const results = await shop.pushVouchers(buildReversals());

    expect(results.map((result) => result.code)).toEqual(Array(35).fill('originalCancelled'));
  });

  it('posts a voucher once when it arrives in parallel calls', async () => {
    const sale = buildCurrentSale(shop.owner);

    const responses = await Promise.all(
      [1, 2, 3].map(() => retryWhileUnavailable(() => shop.pushVouchers([sale]))),
    );

    expect(responses.map(([result]) => result.sequence)).toEqual([1, 1, 1]);
  });

  it('converts an estimate once when two members convert it in parallel', async () => {
    const users = [shop.owner, await shop.addMember('staff')];

    const responses = await Promise.all(
      users.map((user) =>
        retryWhileUnavailable(() =>
          shop.pushVouchers([buildCurrentSale(user, { convertedFromEstimateId: 'estimate' })], user),
        ),
      ),
    );

    expect(responses.map(([result]) => result.status).sort()).toEqual(['posted', 'refused']);
  });

  it('assigns 600 gapless numbers when three members push 200 bills each at once', async () => {
    const users = [shop.owner, await shop.addMember('staff'), await shop.addMember('staff')];
    const lines = [createLine({ description: 'Tea', ratePaise: 1000 })];
    const salesByUser = users.map((user) => range(200).map(() => buildCurrentSale(user, { lines })));

    await Promise.all(
      users.map(async (user, index) => {
        await retryWhileUnavailable(() => shop.pushVouchers(salesByUser[index].slice(0, 100), user));
        await retryWhileUnavailable(() => shop.pushVouchers(salesByUser[index].slice(100), user));
      }),
    );

    const vouchers = await readCollection(`${shop.root}/vouchers`);
    const counters = vouchers.map((voucher) => parseNumber(voucher.number).counter);
    expect(counters.sort((a, b) => a - b)).toEqual(range(1, 601));
  });
});

describe('opening stock', () => {
  function buildStock(items) {
    const entries = items.map((item) => ({ item, qtyMilli: 1000, ratePaise: 5000 }));
    return linkOpening(createOpeningStock(buildCurrentContext(shop.owner), entries));
  }

  const buildItems = (itemCount) => range(itemCount).map(() => buildItem());

  it('is refused for the last of 100 items, more than one query can filter on', async () => {
    const item = buildItem();
    await shop.pushVouchers([buildStock([buildItem(), item])]);

    const results = await shop.pushVouchers([buildStock([...buildItems(99), item])]);

    expect(results).toMatchObject([{ code: 'openingChanged' }]);
  });

  it('is posted once when two vouchers with a common item arrive in parallel', async () => {
    const item = buildItem();
    const stocks = [buildStock([buildItem(), item]), buildStock([buildItem(), item])];

    const responses = await Promise.all(
      stocks.map((stock) => retryWhileUnavailable(() => shop.pushVouchers([stock]))),
    );

    expect(responses.map(([result]) => result.status).sort()).toEqual(['posted', 'refused']);
  });

  it('is refused for an item on the second page of vouchers that are not indexed', async () => {
    const items = buildItems(VOUCHERS_PER_UPGRADE_PAGE + 1);
    const batch = adminFirestore.batch();
    items.forEach((item, index) => {
      const id = `opening${String(index).padStart(4, '0')}`;
      const voucher = buildPendingVoucher({ ...buildStock([buildItem(), item]), id });
      batch.set(adminFirestore.doc(`${shop.root}/vouchers/${id}`), toFirestoreDocument(voucher));
    });
    await batch.commit();

    const results = await shop.pushVouchers([buildStock([items.at(-1)])]);

    expect(results).toMatchObject([{ code: 'openingChanged' }]);
  });
});
