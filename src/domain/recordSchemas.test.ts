import {
  INVALID_PROFILE_FIELDS,
  INVALID_RECORD_FIELDS,
  RECORD_BUILDERS,
} from '../../test/support/serverRecords';
import { isBusinessProfile, isRecord } from './recordSchemas';
import { createDefaultProfile } from './records';

describe('isRecord', () => {
  it.each(Object.keys(RECORD_BUILDERS))('accepts a valid record of %s', (collection) => {
    expect(isRecord(collection, RECORD_BUILDERS[collection]())).toBe(true);
  });

  it.each(INVALID_RECORD_FIELDS)(
    'rejects an invalid value in %s.%s (case %#)',
    (collection, field, value) => {
      expect(isRecord(collection, RECORD_BUILDERS[collection]({ [field]: value }))).toBe(false);
    },
  );

  it('rejects an estimate with a malformed line', () => {
    expect(isRecord('estimates', RECORD_BUILDERS.estimates({ lines: [{ description: 'Goods' }] }))).toBe(
      false,
    );
  });

  it.each([[null], [undefined], ['item'], [[]], [{}]])('rejects %j', (value) => {
    expect(isRecord('items', value)).toBe(false);
  });
});

describe('isBusinessProfile', () => {
  const profile = createDefaultProfile('Corner Bakery', '29');

  it('accepts the default profile', () => {
    expect(isBusinessProfile(profile)).toBe(true);
  });

  it.each(INVALID_PROFILE_FIELDS)('rejects an invalid %s (case %#)', (field, value) => {
    expect(isBusinessProfile({ ...profile, [field]: value })).toBe(false);
  });
});
