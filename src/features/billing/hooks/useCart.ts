import { useStore } from 'zustand';

import type { Business } from '../../../domain';
import { useBusiness } from '../../session';
import type { Cart } from '../services/cart';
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
