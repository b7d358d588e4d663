import maxBy from 'lodash/maxBy';
import pick from 'lodash/pick';

import {
  calculateLineValue,
  createItemLine,
  createPartySnapshot,
  LIMITS,
  type CalendarDate,
  type Estimate,
  type Item,
  type ItemCost,
  type LineInput,
  type Party,
  type PartySnapshot,
  type Payment,
} from '../../../domain';

export type CartKind = 'sale' | 'purchase' | 'estimate';

export interface CartLine {
  /** Identifies the line while other lines are added and removed. */
  key: number;
  input: LineInput;
}

export type CartParty = PartySnapshot & Pick<Party, 'creditDays'>;

/** A bill, purchase or estimate that is being written. A null choice follows its default. */
export interface Cart {
  /** The id that the saved document gets, so that saving twice cannot bill twice. */
  id: string;
  kind: CartKind;
  party: CartParty | null;
  lines: CartLine[];
  nextLineKey: number;
  /** A fixed discount. It is 0 while `billDiscountBps` is set. */
  billDiscountPaise: number;
  /** A percentage of the lines' value, which follows later changes to them. */
  billDiscountBps: number;
  note: string;
  isGst: boolean | null;
  placeOfSupply: string | null;
  deliveryAddress: string;
  /** Null is the day of saving, so a cart left overnight bills today. */
  date: CalendarDate | null;
  /** The cancelled or refused voucher that this cart corrects. */
  source: {
    id: string;
    number: string;
    payments: Payment[];
    dueDate: CalendarDate | null;
  } | null;
  convertedFromEstimateId: string | null;
  supplierBillNumber: string;
  supplierBillDate: CalendarDate | null;
  supplierTotalPaise: number | null;
  claimsInputCredit: boolean | null;
  estimateKind: Estimate['kind'];
  validUntil: CalendarDate | null;
}

export function createCart(id: string, kind: CartKind): Cart {
  return {
    id,
    kind,
    party: null,
    lines: [],
    nextLineKey: 0,
    billDiscountPaise: 0,
    billDiscountBps: 0,
    note: '',
    isGst: null,
    placeOfSupply: null,
    deliveryAddress: '',
    date: null,
    source: null,
    convertedFromEstimateId: null,
    supplierBillNumber: '',
    supplierBillDate: null,
    supplierTotalPaise: null,
    claimsInputCredit: null,
    estimateKind: 'quotation',
    validUntil: null,
  };
}

export function createCartParty(party: PartySnapshot & Partial<Party>): CartParty {
  return { ...(createPartySnapshot(party) as PartySnapshot), creditDays: party.creditDays ?? null };
}

/** A different party also resets the place of supply and the delivery address, which follow from the party. */
export function setParty(cart: Cart, party: Party | null): Cart {
  const isSameParty = party?.id === cart.party?.id;
  return {
    ...cart,
    party: party && createCartParty(party),
    placeOfSupply: isSameParty ? cart.placeOfSupply : null,
    deliveryAddress: isSameParty || cart.party === null ? cart.deliveryAddress : '',
  };
}

/** Returns a line for `item` at its sale rate, or at its purchase rate on a purchase. */
export function createCartItemLine(kind: CartKind, item: Item, cost: ItemCost | null): LineInput {
  if (kind !== 'purchase') return createItemLine(item);
  return createItemLine(item, {
    ratePaise: cost?.purchaseRatePaise ?? 0,
    isTaxInclusive: cost?.isPurchaseTaxInclusive ?? false,
  });
}

/** Delivery and packing are part of the supply, so they are taxed like the line with the highest value. */
export function getChargeTaxFields(cart: Cart): Partial<LineInput> {
  const suppliedLines = cart.lines.map((line) => line.input).filter((input) => !input.isCharge);
  return pick(maxBy(suppliedLines, calculateLineValue), 'gstRateBps', 'zeroRateKind', 'hsn');
}

export function isCartFull(cart: Cart): boolean {
  return cart.lines.length >= LIMITS.maxVoucherLines;
}

export function appendLine(cart: Cart, input: LineInput): Cart {
  const line = { key: cart.nextLineKey, input };
  return { ...cart, lines: [...cart.lines, line], nextLineKey: cart.nextLineKey + 1 };
}

export function replaceLine(cart: Cart, key: number, input: LineInput): Cart {
  return { ...cart, lines: cart.lines.map((line) => (line.key === key ? { key, input } : line)) };
}

/** Removing the last line also removes the amounts that applied to the lines. */
export function removeLine(cart: Cart, key: number): Cart {
  const lines = cart.lines.filter((line) => line.key !== key);
  if (lines.length > 0) return { ...cart, lines };
  return { ...cart, lines, billDiscountPaise: 0, billDiscountBps: 0, supplierTotalPaise: null };
}

/** A line whose quantity falls to zero or below is removed. */
export function changeQty(cart: Cart, key: number, deltaMilli: number): Cart {
  const input = cart.lines.find((line) => line.key === key)?.input;
  if (!input) return cart;
  const qtyMilli = Math.min(input.qtyMilli + deltaMilli, LIMITS.maxQtyMilli);
  return qtyMilli > 0 ? replaceLine(cart, key, { ...input, qtyMilli }) : removeLine(cart, key);
}

/**
 * Adds `input` to its item's line, or appends it. A line with a note, such as a serial number,
 * describes its own units and is never merged. Returns null when a new line exceeds the limit.
 */
export function addItemLine(cart: Cart, input: LineInput): { cart: Cart; lineKey: number } | null {
  const match = cart.lines.find((line) => line.input.itemId === input.itemId && line.input.note === '');
  if (match) return { cart: changeQty(cart, match.key, input.qtyMilli), lineKey: match.key };
  return isCartFull(cart) ? null : { cart: appendLine(cart, input), lineKey: cart.nextLineKey };
}

/** Returns the total quantity of each item whose stock is tracked, by item id. */
export function sumStockQtys(lines: readonly LineInput[]): Map<string, number> {
  const qtys = new Map<string, number>();
  for (const { itemId, tracksStock, qtyMilli } of lines) {
    if (itemId !== null && tracksStock) qtys.set(itemId, (qtys.get(itemId) ?? 0) + qtyMilli);
  }
  return qtys;
}
