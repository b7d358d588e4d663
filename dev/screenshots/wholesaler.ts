import {
  addDays,
  createItemLine,
  createMoneyVoucher,
  createOpeningBalance,
  createOpeningStock,
  createPayment,
  createSale,
  type CalendarDate,
  type Item,
  type Party,
  type PartyType,
} from '../../src/domain';
import { callFunction } from '../../src/sync/firebase/callFunction';
import type { Books } from '../../src/sync/types';
import { createUniqueEmail } from '../mail/inbox';
import {
  createBusiness,
  inviteMember,
  signIn,
  startDevice,
  stopDevice,
  waitForBooks,
  waitForEmptyOutbox,
  type Device,
} from '../node/device';
import { waitUntil } from '../node/waitUntil';

const CRORE_PAISE = 1_000_000_000;

const STATE_CODE = '27';

function createItem(books: Books): Item {
  return {
    ...books.createRecordMetadata(),
    name: 'Ultra HD video wall, 220 inch, with wall mount and soundbar',
    sku: '',
    barcode: '',
    unit: 'pcs',
    unitLabel: 'pcs',
    saleRatePaise: 0.125 * CRORE_PAISE,
    isSaleTaxInclusive: false,
    gstRateBps: 1800,
    zeroRateKind: 'nil',
    hsn: '',
    tracksStock: true,
    reorderLevelMilli: null,
  };
}

function createParty(books: Books, type: PartyType, name: string): Party {
  return {
    ...books.createRecordMetadata(),
    type,
    name,
    phone: '',
    email: '',
    gstin: '27AAPFU0939F1ZV',
    stateCode: STATE_CODE,
    address: '',
    creditDays: null,
  };
}

async function saveCreditSale(books: Books, item: Item, party: Party, date: CalendarDate): Promise<void> {
  const sale = createSale(books.createVoucherContext({ date }), {
    party,
    isGst: true,
    lines: [createItemLine(item, { qtyMilli: 45_000 })],
    billDiscountPaise: 0,
    placeOfSupply: STATE_CODE,
    payments: [],
    dueDate: addDays(date, 15),
  });
  await books.saveVoucher(sale);
}

/** A member sells offline and is then demoted, so the sale waits for the owner's review. */
async function saveHeldSale(ownerDevice: Device, item: Item, customer: Party): Promise<void> {
  const email = createUniqueEmail();
  await inviteMember(ownerDevice, { email, role: 'staff', displayName: 'Evening counter at the back gate' });
  const device = await startDevice();
  await signIn(device, email);
  const books = await waitForBooks(device);
  const { business, member } = books.store.getState();

  device.services.network.setConnected(false);
  await saveCreditSale(books, item, customer, books.getToday());
  await callFunction(ownerDevice.services.firebase, 'updateMember', {
    businessId: business.id,
    userId: member.userId,
    action: 'changeRole',
    role: 'accountant',
  });
  device.services.network.setConnected(true);
  // A role change reopens the books, and the reopened ones send the sale.
  await waitUntil(async () => {
    const state = (await waitForBooks(device)).store.getState();
    return state.member.role === 'accountant' && state.status.pendingCount === 0;
  });
  await stopDevice(device);
}

/** Creates a business with long names and amounts in crores, to show the layouts at their limits. */
export async function loadWholesaler(device: Device): Promise<void> {
  const books = await createBusiness(device, {
    name: 'Deccan Electronics and Home Appliances Wholesale Private Limited',
    upiId: 'sample@bank',
  });
  const today = books.getToday();
  const item = createItem(books);
  const customer = createParty(books, 'customer', 'Park School Canteen and Hostel Mess Cooperative Society');
  const supplier = createParty(
    books,
    'supplier',
    'Western Display Panels and Components Manufacturing Company',
  );
  await books.saveRecords(
    [
      { collection: 'items', record: item },
      { collection: 'parties', record: customer },
      { collection: 'parties', record: supplier },
    ],
    [
      createOpeningStock(books.createVoucherContext({ date: addDays(today, -40) }), [
        { item, qtyMilli: 95_000, ratePaise: 0.1 * CRORE_PAISE },
      ]),
      createOpeningBalance(books.createVoucherContext(), { party: supplier }, -9.25 * CRORE_PAISE),
    ],
  );

  await saveCreditSale(books, item, customer, addDays(today, -30));
  await saveCreditSale(books, item, customer, today);
  const payments = [{ ...createPayment('cheque', 2.5 * CRORE_PAISE), chequeNo: '004512' }];
  await books.saveVoucher(
    createMoneyVoucher(books.createVoucherContext(), 'receipt', { party: customer, payments }),
  );
  await waitForEmptyOutbox(books);

  await saveHeldSale(device, item, customer);
  await inviteMember(device, { email: createUniqueEmail(), role: 'staff', displayName: 'Counter 2' });
}
