import { hasOpeningBalance, listPartiesByKey } from '../../../../database/queries/importMatches';
import { normalizePhone, normalizeText } from '../../../../database/searchTerms';
import type { Party, PartyType } from '../../../../domain';
import { partySchema, toParty, toPartyValues, type PartyValues } from '../../../parties/services/partySchema';
import type { ImportSettings } from '../types';
import { readOpeningBalance } from './balances';
import { applyRule } from './cells';
import type { Candidate, Identity } from './matching';
import { parsePartyType, readPartyCells } from './partyCells';
import { listChangedFields, mergeValues, type PlanningBooks, type RowPlanner } from './planner';

interface PartyRowValues {
  type: PartyType;
  details: Partial<PartyValues>;
  signedPaise: number;
}

const PARTY_FIELDS = [
  ['name', 'name'],
  ['phone', 'phone'],
  ['gstin', 'gstin'],
  ['stateCode', 'state'],
  ['address', 'address'],
  ['email', 'email'],
  ['creditDays', 'creditDays'],
] as const;

function createIdentity(
  type: PartyType,
  { name = '', gstin = '', phone = '' }: Partial<Pick<Party, 'name' | 'gstin' | 'phone'>>,
): Identity {
  return { scope: type, name: normalizeText(name), codes: [normalizeText(gstin), normalizePhone(phone)] };
}

function toCandidate(party: Party): Candidate<Party> {
  const identity = createIdentity(party.type, party);
  return { id: party.id, displayName: party.name, isArchived: party.deleted, identity, stored: party };
}

export function createPartyPlanner(
  books: PlanningBooks,
  settings: ImportSettings,
): RowPlanner<PartyRowValues, Party> {
  const { database } = books;
  const findCandidates = (scope: string, field: 'name' | 'gstin' | 'phone', key = '') =>
    listPartiesByKey(database, scope as PartyType, field, key).map(toCandidate);

  return {
    codeFields: ['gstin', 'phone'],
    hasUniqueCodes: false,
    findByCodes: ({ scope, codes: [gstin, phone] }) => [
      ...findCandidates(scope, 'gstin', gstin),
      ...findCandidates(scope, 'phone', phone),
    ],
    findByName: ({ scope, name }) => findCandidates(scope, 'name', name),

    readRow(reader) {
      const details = readPartyCells(reader);
      const type = reader.readCell('type', parsePartyType) ?? settings.defaultPartyType;
      const signedPaise = readOpeningBalance(reader, type, settings.isSupplierCreditNegative);
      return { values: { type, details, signedPaise }, identity: createIdentity(type, details) };
    },

    planChange({ type, details, signedPaise }, stored, reader) {
      const values = mergeValues(toPartyValues(stored ?? {}), details);
      // A GSTIN in the row decides the state, unless the row names one too.
      if (details.gstin && !details.stateCode) values.stateCode = '';
      if (values.gstin && details.stateCode) {
        const result = applyRule(() => partySchema.validateSyncAt('stateCode', values));
        if ('error' in result) reader.addProblem('state', result.error);
      }

      const party = toParty(values, stored ?? { ...books.createRecordMetadata(), type });
      const changedFields = stored ? listChangedFields(stored, party, PARTY_FIELDS) : [];
      const isOpeningSkipped = signedPaise !== 0 && stored !== null && hasOpeningBalance(database, party.id);
      return {
        subject: { party, previous: stored },
        records: !stored || changedFields.length > 0 ? [{ collection: 'parties', record: party }] : [],
        changedFields,
        opening: signedPaise === 0 || isOpeningSkipped ? null : { party, signedPaise },
        isOpeningSkipped,
      };
    },
  };
}
