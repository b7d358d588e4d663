import { buildBusiness } from '../../test/support/builders';
import { formatFinalNumber, getIndiaDate, getSeries, parseNumber } from '.';

const getSaleSeries = (date, business = buildBusiness()) =>
  getSeries({ type: 'sale', date, isGst: true }, business);

it('dates a bill made at 19:00 UTC on 31 March in the next financial year', () => {
  const date = getIndiaDate(Date.UTC(2027, 2, 31, 19));

  expect([date, getSaleSeries(date)]).toEqual(['2027-04-01', 'INV/2728/']);
});

it('numbers non-GST bills in a separate series', () => {
  expect(getSeries({ type: 'sale', date: '2027-01-10', isGst: false }, buildBusiness())).toBe('INV/2627N');
});

it('numbers credit notes without GST in a separate series', () => {
  expect(getSeries({ type: 'creditNote', date: '2027-01-10', isGst: false }, buildBusiness())).toBe(
    'CN/2627N',
  );
});

it('starts the series in April for a business with a GSTIN, whatever its financial year', () => {
  expect(getSaleSeries('2027-02-01', buildBusiness({ fyStartMonth: 1 }))).toBe('INV/2627/');
});

it('follows the financial year of a business without a GSTIN', () => {
  expect(getSaleSeries('2027-02-01', buildBusiness({ fyStartMonth: 1, gstin: '' }))).toBe('INV/2727/');
});

it('lets the counter grow past four digits', () => {
  expect(formatFinalNumber('INV/2627/', 12_345)).toBe('INV/2627/12345');
});

it('reads the series and counter of a provisional number', () => {
  expect(parseNumber('INV/2627N0007-K3F')).toEqual({ series: 'INV/2627N', counter: 7 });
});
