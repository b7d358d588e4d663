import {
  addDays,
  createItemLine,
  createMoneyVoucher,
  createOpeningBalance,
  createOpeningStock,
  createPayment,
} from '../../src/domain';
import { callFunction } from '../../src/sync/firebase/callFunction';
import { buildItem, buildParty, buildSale } from '../../test/support/builders';
import {
  createBusiness,
  createUniqueEmail,
  inviteMember,
  signIn,
  startDevice,
  stopDevice,
  waitForBooks,
  waitForEmptyOutbox,
  type Device,
} from '../node/device';

const CRORE_PAISE = 1_000_000_000;

/** A member sells offline and is then demoted, so the sale waits for the owner's review. */
async function saveHeldSale(ownerDevice: Device): Promise<void> {
  const email = createUniqueEmail();
  await inviteMember(ownerDevice, { email, role: 'staff', displayName: 'Evening counter at the back gate' });
  const device = await startDevice();
  await signIn(device, email);
  const books = await waitForBooks(device);
  const { business, member } = books.store.getState();

  device.services.network.setConnected(false);
  await books.saveVoucher(buildSale({}, books.createVoucherContext()));
  await callFunction(ownerDevice.services.firebase, 'updateMember', {
    businessId: business.id,
    userId: member.userId,
    action: 'changeRole',
    role: 'accountant',
  });
  device.services.network.setConnected(true);
  await books.syncNow();
  await stopDevice(device);
}

/** Creates a business with long names and amounts in crores, to show the layouts at their limits. */
export async function loadWholesaler(device: Device): Promise<void> {
  const books = await createBusiness(device, {
    name: 'Deccan Electronics and Home Appliances Wholesale Private Limited',
    upiId: 'sample@bank',
  });
  const today = books.getToday();
  const item = buildItem({
    ...books.createRecordMetadata(),
    name: 'Ultra HD video wall, 220 inch, with wall mount and soundbar',
    saleRatePaise: 0.125 * CRORE_PAISE,
    hsn: '',
  });
  const customer = buildParty({
    ...books.createRecordMetadata(),
    name: 'Park School Canteen and Hostel Mess Cooperative Society',
    gstin: '27AAPFU0939F1ZV',
  });
  const supplier = buildParty({
    ...books.createRecordMetadata(),
    type: 'supplier',
    name: 'Western Display Panels and Components Manufacturing Company',
  });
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

  for (const date of [addDays(today, -30), today]) {
    const lines = [createItemLine(item, { qtyMilli: 45_000 })];
    const sale = { party: customer, lines, payments: [], dueDate: addDays(date, 15) };
    await books.saveVoucher(buildSale(sale, books.createVoucherContext({ date })));
  }
  const payments = [{ ...createPayment('cheque', 2.5 * CRORE_PAISE), chequeNo: '004512' }];
  await books.saveVoucher(
    createMoneyVoucher(books.createVoucherContext(), 'receipt', { party: customer, payments }),
  );
  await waitForEmptyOutbox(books);

  await saveHeldSale(device);
  await inviteMember(device, { email: createUniqueEmail(), role: 'staff', displayName: 'Counter 2' });
}
