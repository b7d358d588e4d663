import { transferSchema } from './transferForm';

const values = {
  fromAccountId: 'cash',
  toAccountId: 'bank',
  amount: '100',
  fee: '',
  date: '2026-06-15',
  note: '',
};

it.each([
  [{ toAccountId: 'cash' }, 'vouchers.errors.sameAccount'],
  [{ fee: '100' }, 'vouchers.errors.feeTooLarge'],
  [{ amount: '0' }, 'validation.zero'],
])('refuses %j with %s', (fields, message) => {
  expect(() => transferSchema.validateSync({ ...values, ...fields })).toThrow(message);
});
