import { buildBusiness } from '../../../../test/support/builders';
import { toProfileEdit, toProfileValues } from './profileForm';

const NOW = Date.UTC(2026, 5, 15);
const business = buildBusiness();

const getEdit = (fields) => toProfileEdit({ ...toProfileValues(business), ...fields }, business, NOW);

it('saves only the field that was edited', () => {
  expect(getEdit({ terms: 'No returns' })).toEqual({ terms: 'No returns' });
});

it('saves the GSTIN and state with a changed scheme', () => {
  expect(getEdit({ scheme: 'composition' })).toEqual({
    registration: 'composition',
    gstin: business.gstin,
    stateCode: '27',
  });
});

it('saves the time of a changed books lock', () => {
  expect(getEdit({ booksLockedThrough: '2026-05-31' })).toEqual({
    booksLockedThrough: '2026-05-31',
    booksLockedAt: NOW,
  });
});
