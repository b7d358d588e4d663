import isEqual from 'lodash/isEqual';
import { useEffect } from 'react';

import { getParty } from '../../../database';
import { useBooks, useRevision } from '../../session';
import { createCartParty, setParty } from '../services/cart';
import { updateCart } from '../services/cartStore';
import type { Editor } from '../services/editor';
import { useCartValue } from './useCart';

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
