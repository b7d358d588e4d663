import {
  createBalancingLine,
  createBlankLine,
  findJournalError,
  journalSchema,
  toPostings,
} from './journalForm';

const buildLine = (id, side, amount) => ({ target: id && { id, name: id }, side, amount });
const validateLines = (lines) => journalSchema.validateSync({ lines, date: '2026-06-15', note: '' });

it('leaves out a blank line', () => {
  const { lines } = validateLines([
    buildLine('cash', 'debit', '5'),
    createBlankLine('debit'),
    buildLine('bank', 'credit', '5'),
  ]);

  expect(toPostings(lines).map((posting) => posting.accountId)).toEqual(['cash', 'bank']);
});

it('refuses an amount without an account', () => {
  expect(() => validateLines([buildLine(null, 'debit', '5')])).toThrow('vouchers.errors.chooseLedger');
});

it('refuses an account without an amount', () => {
  expect(() => validateLines([buildLine('cash', 'debit', '')])).toThrow('validation.required');
});

it('refuses fewer than two lines', () => {
  expect(findJournalError(toPostings([buildLine('cash', 'debit', '5')]))).toBe(
    'A journal needs at least 2 lines.',
  );
});

it('starts a new line with the difference', () => {
  const lines = [buildLine('cash', 'debit', '500'), buildLine('bank', 'credit', '399.50')];

  expect(createBalancingLine(lines)).toMatchObject({ side: 'credit', amount: '100.5' });
});
