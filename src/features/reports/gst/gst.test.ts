import fc from 'fast-check';
import sum from 'lodash/sum';

import { getReturnPeriod } from './gstr1Json';
import { calculateSetOff } from './setOff';

const buildHeads = (igst, cgst, sgst) => ({ igst, cgst, sgst });

describe('calculateSetOff', () => {
  it('uses all IGST credit before any CGST or SGST credit', () => {
    const setOff = calculateSetOff(buildHeads(100, 300, 300), buildHeads(500, 300, 300));

    expect(setOff.unusedCreditPaise).toEqual(buildHeads(0, 300, 100));
  });

  it('applies IGST credit to the head that lacks its own', () => {
    expect(calculateSetOff(buildHeads(0, 300, 300), buildHeads(300, 300, 0)).cashPaise).toEqual(
      buildHeads(0, 0, 0),
    );
  });

  it('never pays SGST with CGST credit', () => {
    expect(calculateSetOff(buildHeads(0, 100, 100), buildHeads(0, 500, 0)).cashPaise).toEqual(
      buildHeads(0, 0, 100),
    );
  });

  it('adds credit that purchase returns reversed to the tax', () => {
    expect(calculateSetOff(buildHeads(0, 100, 100), buildHeads(0, -40, -40)).cashPaise).toEqual(
      buildHeads(0, 140, 140),
    );
  });

  it('accounts for every paisa of tax and credit', () => {
    const headsArbitrary = fc.record(buildHeads(fc.nat(1000), fc.nat(1000), fc.nat(1000)));
    const sumHeads = (heads) => sum(Object.values(heads));
    fc.assert(
      fc.property(headsArbitrary, headsArbitrary, (tax, credit) => {
        const { cashPaise, unusedCreditPaise } = calculateSetOff(tax, credit);

        expect(sumHeads(cashPaise) - sumHeads(unusedCreditPaise)).toBe(sumHeads(tax) - sumHeads(credit));
      }),
    );
  });
});

it.each([
  ['2026-06-01', '2026-06-30', '062026'],
  ['2026-04-01', '2026-06-30', '062026'],
  ['2026-07-01', '2026-07-10', '072026'],
  ['2026-06-01', '2026-06-29', null],
  ['2026-06-02', '2026-06-30', null],
  ['2026-03-01', '2026-05-31', null],
  ['2025-04-01', '2026-03-31', null],
])('on 10 July 2026 gives %s to %s the return period %s', (from, to, expectedPeriod) => {
  expect(getReturnPeriod({ from, to }, '2026-07-10')).toBe(expectedPeriod);
});
