import { capAllocation, getPayStatus, isOverdue, matchLinkedEntries } from './dues';

const buildEntry = (voucherId, type, debitPaise, creditPaise, originalVoucherId = null) => ({
  voucherId,
  type,
  debitPaise,
  creditPaise,
  originalVoucherId,
});

describe('matchLinkedEntries', () => {
  it("matches a bounce before the bill's own payment", () => {
    const remainders = matchLinkedEntries([
      buildEntry('bill', 'sale', 1000, 400),
      buildEntry('bounce', 'payment', 400, 0, 'bill'),
    ]);
    expect(Object.fromEntries(remainders)).toEqual({ bill: 1000, bounce: 0 });
  });

  it('leaves the part of a note that exceeds the amount due as a credit', () => {
    const remainders = matchLinkedEntries([
      buildEntry('bill', 'sale', 1000, 900),
      buildEntry('note', 'creditNote', 0, 300, 'bill'),
    ]);
    expect(Object.fromEntries(remainders)).toEqual({ bill: 0, note: -200 });
  });
});

describe('capAllocation', () => {
  it('caps the amount at the smaller remainder', () => {
    expect(capAllocation(500, -400, 300)).toBe(300);
  });

  it('applies nothing between two debits', () => {
    expect(capAllocation(500, 400, 300)).toBe(0);
  });
});

describe('getPayStatus', () => {
  it.each([
    [1000, 1000, 'unpaid'],
    [1000, 600, 'partial'],
    [1000, 0, 'paid'],
    [0, 0, 'paid'],
  ])('for a total of %i with %i remaining is %s', (totalPaise, remainingPaise, expected) => {
    expect(getPayStatus(totalPaise, remainingPaise)).toBe(expected);
  });
});

describe('isOverdue', () => {
  it.each([
    ['2026-06-14', 'partial', true],
    ['2026-06-15', 'unpaid', false],
    ['2026-06-14', 'paid', false],
    [null, 'unpaid', false],
  ])('on 15 June for a due date of %s and a status of %s is %s', (dueDate, payStatus, expected) => {
    expect(isOverdue({ dueDate, payStatus }, '2026-06-15')).toBe(expected);
  });
});
