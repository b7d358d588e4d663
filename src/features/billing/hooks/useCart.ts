import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { getParty } from '../../../database';
import type { Business } from '../../../domain';
import { useBooks, useBusiness, useRevision } from '../../session';
import { createCartParty, setParty, type Cart } from '../services/cart';
import { updateCart } from '../services/cartStore';
import type { Editor } from '../services/editor';
import { priceCart, type Pricing } from '../services/pricing';

const pricingByCart = new WeakMap<Cart, { business: Business; pricing: Pricing }>();

/** Prices each version of a cart once, however many components show it. */
function getPricing(cart: Cart, business: Business): Pricing {
  const cached = pricingByCart.get(cart);
  if (cached?.business === business) return cached.pricing;
  const pricing = priceCart(cart, business);
  pricingByCart.set(cart, { business, pricing });
  return pricing;
}

/** `selector` must return a primitive or an object held by the cart, not a new object. */
export function useCartValue<Value>(editor: Editor, selector: (cart: Cart) => Value): Value {
  return useStore(editor.cartStore, (state) => selector(state.cart));
}

export function usePricedCart(editor: Editor): Pricing & { cart: Cart } {
  const cart = useCartValue(editor, (currentCart) => currentCart);
  return { cart, ...getPricing(cart, useBusiness()) };
}

/** Keeps the cart's copy of its party equal to the party's record, which can be edited meanwhile. */
export function usePartyRefresh(editor: Editor): void {
  const { database } = useBooks();
  const revision = useRevision();
  const cartParty = useCartValue(editor, (cart) => cart.party);

  useEffect(() => {
    const party = cartParty && getParty(database, cartParty.id)?.party;
    if (party && !isEqual(createCartParty(party), cartParty)) {
      updateCart(editor.cartStore, (cart) => setParty(cart, party));
    }
  }, [editor, database, cartParty, revision]);
}
