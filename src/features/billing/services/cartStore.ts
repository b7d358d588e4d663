import sortBy from 'lodash/sortBy';
import { createStore, type StoreApi } from 'zustand';

import { getRecord, getVoucherSummary } from '../../../database';
import { readJson, writeJson } from '../../../sync/storage';
import type { Books } from '../../../sync/types';
import { createCart, type Cart, type CartKind } from './cart';

export interface HeldCart {
  /** May be blank. */
  name: string;
  heldAt: number;
  cart: Cart;
}

export interface CartState {
  cart: Cart;
  heldCarts: HeldCart[];
}

export type CartStore = StoreApi<CartState>;

const getCartKey = (kind: CartKind) => `carts/${kind}`;
// Each held cart has its own key, because Android limits the size of one stored value.
const getHeldCartKey = (kind: CartKind, cartId: string) => `heldCarts/${kind}/${cartId}`;

const storesByBooks = new WeakMap<Books, Map<CartKind, CartStore>>();

export function createEmptyCart(books: Books, kind: CartKind): Cart {
  return createCart(books.createVoucherContext().id, kind);
}

/** Returns a store that is not persisted. */
export function createCartStore(cart: Cart, heldCarts: HeldCart[] = []): CartStore {
  return createStore<CartState>(() => ({ cart, heldCarts }));
}

export function updateCart(store: CartStore, getNextCart: (cart: Cart) => Cart): void {
  store.setState(({ cart }) => ({ cart: getNextCart(cart) }));
}

export function clearCart(books: Books, store: CartStore): void {
  updateCart(store, (cart) => createEmptyCart(books, cart.kind));
}

function isCartSaved({ database }: Books, cart: Cart): boolean {
  if (cart.kind === 'estimate') return getRecord(database, 'estimates', cart.id) !== null;
  return getVoucherSummary(database, cart.id) !== null;
}

async function restoreCartStore(books: Books, kind: CartKind): Promise<CartStore> {
  const { storage } = books;
  const cart = await readJson<Cart>(storage, getCartKey(kind));
  const heldKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(getHeldCartKey(kind, '')));
  const heldCarts = await Promise.all(heldKeys.map((key) => readJson<HeldCart>(storage, key)));

  const store = createCartStore(
    cart ?? createEmptyCart(books, kind),
    sortBy(
      heldCarts.filter((heldCart) => heldCart !== null),
      (heldCart) => heldCart.heldAt,
    ),
  );
  store.subscribe((state, previousState) => {
    // After a failed write the cart is still in memory, and the next change writes all of it again.
    if (state.cart !== previousState.cart) writeJson(storage, getCartKey(kind), state.cart).catch(() => {});
  });
  return store;
}

/** Returns the persistent store of `kind`, without the carts that were saved before a crash. */
export async function openCartStore(books: Books, kind: CartKind): Promise<CartStore> {
  const stores = storesByBooks.get(books) ?? new Map<CartKind, CartStore>();
  const store = stores.get(kind) ?? (await restoreCartStore(books, kind));
  storesByBooks.set(books, stores.set(kind, store));

  if (isCartSaved(books, store.getState().cart)) clearCart(books, store);
  for (const { cart } of store.getState().heldCarts) {
    // A crash while holding or resuming leaves the same cart both current and held.
    const isCurrent = cart.id === store.getState().cart.id;
    if (isCurrent || isCartSaved(books, cart)) await deleteHeldCart(books, store, cart);
  }
  return store;
}

/** Makes `nextCart` current. The current cart is held under `heldName` if it has lines. */
export async function switchCart(
  books: Books,
  store: CartStore,
  nextCart: Cart,
  heldName = '',
): Promise<void> {
  const { cart } = store.getState();
  if (cart === nextCart) return;
  if (cart.lines.length > 0) {
    const heldCart = { name: heldName, heldAt: books.getNow(), cart };
    await writeJson(books.storage, getHeldCartKey(cart.kind, cart.id), heldCart);
    store.setState(({ heldCarts }) => ({ heldCarts: [...omitCart(heldCarts, cart), heldCart] }));
  }
  await writeJson(books.storage, getCartKey(nextCart.kind), nextCart);
  store.setState({ cart: nextCart });
  await deleteHeldCart(books, store, nextCart);
}

export async function deleteHeldCart(books: Books, store: CartStore, cart: Cart): Promise<void> {
  await books.storage.removeItem(getHeldCartKey(cart.kind, cart.id));
  store.setState(({ heldCarts }) => ({ heldCarts: omitCart(heldCarts, cart) }));
}

function omitCart(heldCarts: HeldCart[], cart: Cart): HeldCart[] {
  return heldCarts.filter((heldCart) => heldCart.cart.id !== cart.id);
}
