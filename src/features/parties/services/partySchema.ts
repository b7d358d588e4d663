import { object, type InferType } from 'yup';

import {
  creditDaysRule,
  emailRule,
  getGstinStateCode,
  hasValidGstinChecksum,
  isValidGstin,
  mobileRule,
  nameRule,
  normalizeMobileNumber,
  noteRule,
  partyGstinRule,
  requireDecimal,
  REQUIRED_MESSAGE,
  stateCodeRule,
  type Party,
  type PartyType,
  type RecordMetadata,
} from '../../../domain';

/** A party's details as text, from the form or an imported row. Only `name` must not be blank. */
export const partySchema = object({
  name: nameRule.required(REQUIRED_MESSAGE),
  phone: mobileRule,
  email: emailRule,
  gstin: partyGstinRule,
  stateCode: stateCodeRule,
  address: noteRule,
  creditDays: creditDaysRule,
});

export type PartyValues = InferType<typeof partySchema>;

export function toPartyValues(party: Partial<Party>): PartyValues {
  return {
    name: party.name ?? '',
    phone: party.phone ?? '',
    email: party.email ?? '',
    gstin: party.gstin ?? '',
    stateCode: party.stateCode ?? '',
    address: party.address ?? '',
    creditDays: String(party.creditDays ?? ''),
  };
}

/** `values` must be the output of `partySchema`. A blank state is taken from the GSTIN. */
export function toParty(values: PartyValues, base: RecordMetadata & { type: PartyType }): Party {
  return {
    ...base,
    name: values.name,
    phone: normalizeMobileNumber(values.phone) ?? '',
    email: values.email,
    gstin: values.gstin,
    stateCode: values.stateCode || getGstinStateCode(values.gstin),
    address: values.address,
    creditDays: values.creditDays === '' ? null : requireDecimal(values.creditDays, 0),
  };
}

/** True for a GSTIN that has a correct check character but not the standard pattern. */
export function isUnusualGstin(text: string): boolean {
  return hasValidGstinChecksum(text) && !isValidGstin(text);
}
