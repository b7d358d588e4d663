import { addDays, type Role } from '../../src/domain';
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
import { createRandom } from '../node/random';
import { SAMPLE_PROFILE } from './catalog';
import { saveRecentEvents } from './recentEvents';
import { saveSampleRecords } from './records';
import {
  depositBalances,
  payMonthlyExpenses,
  restockItems,
  saveSale,
  settleDues,
  type TradingDay,
} from './trade';

const SYNC_TIMEOUT_MS = 600_000;
const FESTIVAL_MONTHS = ['10', '11'];

export type Logins = Record<Role, string>;

async function saveTradingDay(day: TradingDay, dayIndex: number): Promise<void> {
  const { records, random, date } = day;
  const walkInCount = random.getInteger(2, 4) + (FESTIVAL_MONTHS.includes(date.slice(5, 7)) ? 2 : 0);
  for (let index = 0; index < walkInCount; index++) await saveSale(day, null);
  await saveSale(day, random.pickOne(records.customers));

  if (dayIndex % 3 === 0) await settleDues(day, random.pickOne(records.customers));
  if (dayIndex % 14 === 6) {
    await depositBalances(day);
    for (const supplier of records.suppliers) await settleDues(day, supplier);
    await restockItems(day);
  }
  if (date.endsWith('-05')) await payMonthlyExpenses(day);
}

async function saveStaffSales(email: string, day: TradingDay): Promise<void> {
  const device = await startDevice();
  await signIn(device, email);
  const books = await waitForBooks(device);
  for (let index = 0; index < 3; index++) await saveSale({ ...day, books }, null);
  await waitForEmptyOutbox(books, SYNC_TIMEOUT_MS);
  await stopDevice(device);
}

/**
 * Creates the shop on `ownerDevice`, which must be signed in. Its history spans `dayCount` days up to
 * today, with trade on the last of every `dayStep` days.
 */
export async function loadSampleShop(
  ownerDevice: Device,
  logins: Logins,
  dayCount = 365,
  dayStep = 1,
): Promise<void> {
  const books = await createBusiness(ownerDevice, SAMPLE_PROFILE);
  const today = books.getToday();
  const openingDate = addDays(today, 1 - dayCount);
  const shop = { books, records: await saveSampleRecords(books, openingDate), random: createRandom(1) };

  for (let dayIndex = dayStep - 1; dayIndex < dayCount; dayIndex += dayStep) {
    await saveTradingDay({ ...shop, date: addDays(openingDate, dayIndex) }, dayIndex);
  }
  await saveRecentEvents({ ...shop, date: today });
  await waitForEmptyOutbox(books, SYNC_TIMEOUT_MS);

  await inviteMember(ownerDevice, { email: logins.staff, role: 'staff', displayName: 'Counter 1' });
  await inviteMember(ownerDevice, {
    email: logins.accountant,
    role: 'accountant',
    displayName: 'Accountant',
  });
  await saveStaffSales(logins.staff, { ...shop, date: today });
  await books.syncNow();
}
