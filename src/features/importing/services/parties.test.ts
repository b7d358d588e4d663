import { listProblems, openImportShop } from '../../../../test/support/importing';

const GSTIN = '27AAPFU0939F1ZV';

let shop;
beforeEach(async () => {
  shop = await openImportShop('parties');
});

const listBalances = () => shop.listPartyRows().map((row) => row.balancePaise);
const planCell = (heading, cell) => shop.planLines([`Name;${heading}`, `Corner Bakery;${cell}`]);

describe('cells', () => {
  test.each([
    ['Phone', '+91 98765-43210', { phone: '9876543210' }],
    ['Phone', "'+919876543210", { phone: '9876543210' }],
    ['State', 'tamilnadu', { stateCode: '33' }],
    ['State', '7', { stateCode: '07' }],
    ['State', '29-Karnataka', { stateCode: '29' }],
    ['State', 'Jammu & Kashmir', { stateCode: '01' }],
    ['State', 'उत्तर प्रदेश', { stateCode: '09' }],
    ['GSTIN', GSTIN.toLowerCase(), { gstin: GSTIN, stateCode: '27' }],
    ['GSTIN', 'URP', { gstin: '' }],
    ['Under', 'Sundry Creditors', { type: 'supplier' }],
    ['Credit period', '30 Days', { creditDays: 30 }],
  ])('reads %s "%s"', async (heading, cell, expected) => {
    expect((await planCell(heading, cell)).rows[0].change.subject.party).toMatchObject(expected);
  });

  test.each([
    ['Phone', '9.19877E+11', 'phone shortenedNumber'],
    ['Phone', '12345', 'phone mobile'],
    ['State', 'Mumbai', 'state state'],
    ['GSTIN', '27AAPFU0939F1ZX', 'gstin gstin'],
    ['Under', 'Bank Accounts', 'type partyType'],
    ['Balance', '-500 Cr', 'balance ambiguousBalance'],
    ['Balance', 'Dr', 'balance amount'],
    ['Balance', '5 lakh', 'balance amount'],
  ])('refuses %s "%s"', async (heading, cell, expected) => {
    expect(listProblems(await planCell(heading, cell))).toEqual([`2 ${expected}`]);
  });

  test('refuses a state that contradicts the GSTIN', async () => {
    expect(listProblems(await planCell('GSTIN;State', `${GSTIN};Goa`))).toEqual(['2 state stateMismatch']);
  });
});

describe('opening balances', () => {
  test.each([
    ['Balance', '500', 50_000],
    ['Balance', '500/-', 50_000],
    ['Balance', '500 Cr', -50_000],
    ['Balance', 'Dr. ₹1,500.50', 150_050],
    ['Balance', '-500', -50_000],
    ['Balance', '(500.00)', -50_000],
    ['Balance;Balance type', '500;To Pay', -50_000],
    ['Debit;Credit', ';500', -50_000],
    ['Receivable balance;Payable balance', '500;0', 50_000],
    ['Type;Balance', 'Supplier;500 Dr', 50_000],
    ['Type;Balance (Dr +, Cr -)', 'Supplier;500', 50_000],
  ])('posts %s "%s" as %i paise', async (headings, cells, expectedPaise) => {
    await shop.importLines([`Name;${headings}`, `Corner Bakery;${cells}`]);
    expect(listBalances()).toEqual([expectedPaise]);
  });

  test.each([
    ['positive', ['A,500', 'B,300', 'C,-100']],
    ['negative', ['A,-500', 'B,-300', 'C,100']],
  ])('the shop owes suppliers whose balances are mostly %s', async (_, lines) => {
    await shop.importLines(['Supplier name,Balance', ...lines]);
    expect(listBalances()).toEqual([-50_000, -30_000, 10_000]);
  });
});

describe('importing again', () => {
  const HEADER = 'Name,Mobile,Address,Balance';
  const BAKERY = 'Corner Bakery,9876543210,Market Road,500';
  beforeEach(() => shop.importLines([HEADER, BAKERY]));

  test('updates details and keeps the opening balance', async () => {
    await shop.importLines([HEADER, 'Corner Bakery,,Station Road,900']);
    expect(shop.listPartyRows()).toMatchObject([
      { party: { phone: '9876543210', address: 'Station Road' }, balancePaise: 50_000 },
    ]);
  });

  test('adds the opening balance of a party that has none', async () => {
    await shop.importLines(['Name', 'Station Hotel']);
    await shop.importLines(['Name,Balance', 'Station Hotel,70']);
    expect(listBalances()).toEqual([50_000, 7000]);
  });

  test.each([
    ['name', 'Corner Bakery,9876543211,,70'],
    ['phone', 'Station Hotel,9876543210,,70'],
  ])('adds a party that shares its %s with another row', async (_, line) => {
    const plan = await shop.planLines([HEADER, line, BAKERY]);
    expect(plan.rows.map((row) => row.status)).toEqual(['new', 'unchanged']);
  });

  test.each([
    ['Corner Bakery,9876543211,,70', 'nameTaken'],
    ['Corner Bakers,9876543210,,70', 'codeTaken'],
  ])('refuses "%s", which may or may not be the stored party', async (line, expected) => {
    expect(listProblems(await shop.planLines([HEADER, line]))).toEqual([`2 name ${expected}`]);
  });

  test('a supplier does not match a customer', async () => {
    expect((await shop.planLines([HEADER, BAKERY], { defaultPartyType: 'supplier' })).counts.new).toBe(1);
  });

  test('refuses a repeated row', async () => {
    expect(listProblems(await shop.planLines([HEADER, BAKERY, BAKERY]))).toEqual(['3 name duplicateRow']);
  });
});
