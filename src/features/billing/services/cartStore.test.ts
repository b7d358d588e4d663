import { createMemoryStorage } from '../../../../dev/node/storage';
import {
  buildBusiness,
  buildContext,
  buildItem,
  buildParty,
  buildPendingVoucher,
  buildSale,
} from '../../../../test/support/builders';
import { createTestDatabase, postVouchers, saveRecords } from '../../../../test/support/database';
import { createItemLine, createPayment, createReversal } from '../../../domain';
import { appendLine } from './cart';
import { createEmptyCart, openCartStore, switchCart, updateCart } from './cartStore';
import { openRequestedCart } from './copying';

const item = buildItem();
const party = buildParty();

let books;
let store;
let rejectedChanges;

/** A different `books` object has no store in memory, as after a restart. */
const restartStore = () => openCartStore({ ...books }, 'sale');
const getCart = () => store.getState().cart;
const listHeldIds = (cartStore) => cartStore.getState().heldCarts.map(({ cart }) => cart.id);

beforeEach(async () => {
  rejectedChanges = [];
  books = {
    database: createTestDatabase(),
    storage: createMemoryStorage(),
    store: { getState: () => ({ business: buildBusiness(), member: { role: 'owner' }, rejectedChanges }) },
    createVoucherContext: buildContext,
    getNow: () => 1,
    getToday: () => '2026-06-16',
  };
  saveRecords(books.database, { items: [item], parties: [party] });
  store = await openCartStore(books, 'sale');
  updateCart(store, (cart) => appendLine(cart, createItemLine(item)));
});

describe('after a restart', () => {
  it('restores the cart with its id', async () => {
    expect((await restartStore()).getState().cart).toEqual(getCart());
  });

  it('clears a cart whose id is already saved', async () => {
    postVouchers(books.database, buildSale({}, buildContext({ id: getCart().id })));

    expect((await restartStore()).getState().cart.lines).toEqual([]);
  });

  it('restores a held cart with its name', async () => {
    const cart = getCart();
    await switchCart(books, store, createEmptyCart(books, 'sale'), 'Table 4');

    expect((await restartStore()).getState().heldCarts).toEqual([{ name: 'Table 4', heldAt: 1, cart }]);
  });
});

describe('holding', () => {
  it('keeps the cart current when storage fails', async () => {
    const cart = getCart();
    books.storage.setItem = () => Promise.reject(new Error('disk full'));

    await expect(switchCart(books, store, createEmptyCart(books, 'sale'))).rejects.toThrow('disk full');
    expect(getCart()).toBe(cart);
  });

  it('applies to the cart in progress when a link names another party', async () => {
    const { id } = getCart();

    await openRequestedCart(books, store, { partyId: party.id });

    expect([listHeldIds(store), getCart().party.id, getCart().lines]).toEqual([[id], party.id, []]);
  });
});

describe('a correction', () => {
  const payments = [createPayment('upi', 5000)];
  const buildItemSale = (fields = {}) =>
    buildSale({ party, payments, lines: [createItemLine(item)], ...fields });

  async function correctCancelledSale(fields = {}, keepsPaymentsAsAdvance = false) {
    const [sale] = postVouchers(books.database, buildItemSale(fields));
    postVouchers(
      books.database,
      createReversal(buildContext(), sale, { reason: 'Wrong rate', keepsPaymentsAsAdvance }),
    );
    await openRequestedCart(books, store, { copyFromId: sale.id });
    return sale;
  }

  async function correctRefusedSale(reason) {
    const voucher = buildPendingVoucher(buildItemSale({ convertedFromEstimateId: 'estimate' }));
    rejectedChanges = [{ change: { kind: 'voucher', voucher }, reason }];
    await openRequestedCart(books, store, { copyFromId: voucher.id });
    return voucher;
  }

  it('copies the lines, payments and date of a cancelled bill', async () => {
    const { date } = await correctCancelledSale();

    expect(getCart()).toMatchObject({ date, lines: [{ input: createItemLine(item) }], source: { payments } });
  });

  it('does not copy payments that were kept as an advance', async () => {
    await correctCancelledSale({}, true);

    expect(getCart().source.payments).toEqual([]);
  });

  it('restores the GST rates that a non-GST bill did not store', async () => {
    await correctCancelledSale({ isGst: false });

    expect(getCart().lines[0].input.gstRateBps).toBe(1800);
  });

  it('continues when its link is opened again', async () => {
    const sale = await correctCancelledSale();
    const cart = getCart();

    await openRequestedCart(books, store, { copyFromId: sale.id });

    expect(getCart()).toBe(cart);
  });

  it('is refused for a bill that is not cancelled', async () => {
    const [sale] = postVouchers(books.database, buildItemSale());

    expect(await openRequestedCart(books, store, { copyFromId: sale.id })).toBe(false);
  });

  it('takes the id of a refused bill, so that saving replaces the rejected change', async () => {
    const voucher = await correctRefusedSale('serverError');

    expect(getCart()).toMatchObject({ id: voucher.id, convertedFromEstimateId: 'estimate' });
  });

  it('is a plain bill after a refused second conversion', async () => {
    await correctRefusedSale('alreadyConverted');

    expect(getCart().convertedFromEstimateId).toBeNull();
  });
});
