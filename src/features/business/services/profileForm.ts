import pick from 'lodash/pick';
import { boolean, mixed, number, object, string, type InferType } from 'yup';

import {
  businessGstinRule,
  getChangedFields,
  getIndiaDate,
  getSeries,
  INVOICE_PREFIX_PATTERN,
  LIMITS,
  mobileRule,
  nameRule,
  normalizeMobileNumber,
  noteRule,
  REGISTRATION_FIELDS,
  REQUIRED_MESSAGE,
  RESERVED_PREFIXES,
  stateCodeRule,
  upiIdRule,
  type BusinessProfile,
  type CalendarDate,
  type Registration,
} from '../../../domain';

const DEPENDENT_FIELD_GROUPS = [REGISTRATION_FIELDS, ['firstNumberSeries', 'firstNumber']] as const;

const longTextRule = string().trim().defined().max(LIMITS.maxTermsLength, 'business.errors.termsTooLong');

export const profileSchema = object({
  name: nameRule.required(REQUIRED_MESSAGE),
  gstin: businessGstinRule,
  /** The scheme that applies while `gstin` is filled in. */
  scheme: mixed<Exclude<Registration, 'unregistered'>>().required(),
  stateCode: stateCodeRule.required('business.errors.state'),
  address: noteRule,
  phone: mobileRule,
  upiId: upiIdRule,
  bankDetails: longTextRule,
  terms: longTextRule,
  invoicePrefix: string()
    .trim()
    .uppercase()
    .required(REQUIRED_MESSAGE)
    .matches(INVOICE_PREFIX_PATTERN, 'business.errors.prefix')
    .notOneOf(RESERVED_PREFIXES, 'business.errors.prefixReserved'),
  /** Blank keeps the series as it is. */
  firstNumber: string()
    .trim()
    .defined()
    .matches(/^0*[1-9]\d{0,5}$/, { message: 'business.errors.firstNumber', excludeEmptyString: true }),
  fyStartMonth: number().required(),
  pricesIncludeGst: boolean().required(),
  isServedAtPremises: boolean().required(),
  claimsInputCredit: boolean().required(),
  booksLockedThrough: string().nullable().defined(),
});

export type ProfileValues = InferType<typeof profileSchema>;

export function toProfileValues(profile: BusinessProfile): ProfileValues {
  const scheme = profile.registration === 'composition' ? 'composition' : 'regular';
  return profileSchema.cast(
    { ...profile, scheme, firstNumber: '' },
    { stripUnknown: true, assert: false },
  ) as ProfileValues;
}

/** Returns `current` with the form's `values` applied. `now` selects the series that a first number starts. */
export function toProfile(values: ProfileValues, current: BusinessProfile, now: number): BusinessProfile {
  const { scheme, firstNumber, ...fields } = values;
  const profile: BusinessProfile = {
    ...pick(current, 'firstNumberSeries', 'firstNumber', 'logoAttachmentId'),
    ...fields,
    registration: fields.gstin ? scheme : 'unregistered',
    booksLockedAt: fields.booksLockedThrough === current.booksLockedThrough ? current.booksLockedAt : now,
    phone: normalizeMobileNumber(fields.phone) ?? '',
  };
  if (firstNumber === '') return profile;
  return {
    ...profile,
    firstNumberSeries: getInvoiceSeries(profile, getIndiaDate(now)),
    firstNumber: Number(firstNumber),
  };
}

/** Returns the fields to save for a form that opened with `initial`. Fields that depend on each other change together. */
export function toProfileEdit(
  values: ProfileValues,
  initial: BusinessProfile,
  now: number,
): Partial<BusinessProfile> {
  const profile = toProfile(values, initial, now);
  const changedFields = getChangedFields(initial, profile);
  const changedGroups = DEPENDENT_FIELD_GROUPS.filter((fields) =>
    fields.some((field) => field in changedFields),
  );
  return { ...changedFields, ...pick(profile, changedGroups.flat()) };
}

/** Returns the series of the bills that the business makes by default. */
export function getInvoiceSeries(
  profile: Pick<BusinessProfile, 'invoicePrefix' | 'fyStartMonth' | 'gstin'>,
  today: CalendarDate,
): string {
  return getSeries({ type: 'sale', date: today, isGst: profile.gstin !== '' }, profile);
}
