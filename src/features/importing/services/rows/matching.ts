import uniqBy from 'lodash/uniqBy';

import type { Field } from '../fields';
import type { RowProblem } from '../types';

/** The normalized keys by which a row or a stored record is recognized. A missing code is ''. */
export interface Identity {
  /** Identities in different scopes never match: a customer is not a supplier. */
  scope: string;
  name: string;
  /** In the order of `MatchSource.codeFields`. */
  codes: string[];
}

export interface Candidate<Stored> {
  id: string;
  displayName: string;
  isArchived: boolean;
  identity: Identity;
  stored: Stored;
}

export interface MatchSource<Stored> {
  codeFields: Field[];
  /** True for barcodes and SKUs. False for phones and GSTINs, which a family or branches share. */
  hasUniqueCodes: boolean;
  findByCodes(identity: Identity): Candidate<Stored>[];
  findByName(identity: Identity): Candidate<Stored>[];
}

/** A null `stored` means that the row is a new record. */
export type Match<Stored> = { stored: Stored | null } | { problem: RowProblem };

/** Excel drops leading zeros, so they do not distinguish two codes. */
export function isSameCode(code: string, otherCode: string): boolean {
  return code === otherCode || code.replace(/^0+/, '') === otherCode.replace(/^0+/, '');
}

function hasConflictingCode(identity: Identity, other: Identity): boolean {
  return identity.codes.some((code, index) => {
    const otherCode = other.codes[index];
    return code && otherCode && !isSameCode(code, otherCode);
  });
}

function hasSharedCode(identity: Identity, other: Identity): boolean {
  return identity.codes.some((code, index) => code !== '' && code === other.codes[index]);
}

function preferActive<Stored>(candidates: Candidate<Stored>[]): Candidate<Stored>[] {
  if (candidates.length < 2) return candidates;
  const activeCandidates = candidates.filter((candidate) => !candidate.isArchived);
  return uniqBy(activeCandidates.length > 0 ? activeCandidates : candidates, 'id');
}

function createProblem(
  field: Field | null,
  cause: 'duplicateRow' | 'codesOfTwoItems' | 'severalMatches' | 'nameTaken' | 'codeTaken',
  parameters: RowProblem['parameters'],
): { problem: RowProblem } {
  return { problem: { field, text: '', messageKey: `importing.problems.${cause}`, parameters } };
}

/**
 * Matches the rows of one file with stored records, each of which goes to one row at most.
 * Call `matchByCode` for every row first, then `matchByName` for the rows that it left open.
 */
export function createMatcher<Stored>(source: MatchSource<Stored>) {
  const rowNumbersByRecordId = new Map<string, number>();
  const rowNumbersByCode = new Map<string, number>();
  const firstRowsByName = new Map<string, { identity: Identity; rowNumber: number }>();

  function findDuplicateRow(identity: Identity, rowNumber: number): Match<Stored> | null {
    const nameKey = `${identity.scope}\n${identity.name}`;
    const firstRow = firstRowsByName.get(nameKey);
    const codeKeys = identity.codes.map(
      (code, index) =>
        code && (source.hasUniqueCodes ? `${index}\n${code}` : `${nameKey}\n${identity.codes}`),
    );
    for (const [index, field] of source.codeFields.entries()) {
      const otherRowNumber = rowNumbersByCode.get(codeKeys[index] ?? '');
      if (otherRowNumber)
        return createProblem(source.hasUniqueCodes ? field : 'name', 'duplicateRow', { otherRowNumber });
    }
    if (firstRow && !hasConflictingCode(identity, firstRow.identity)) {
      return createProblem('name', 'duplicateRow', { otherRowNumber: firstRow.rowNumber });
    }
    if (!firstRow) firstRowsByName.set(nameKey, { identity, rowNumber });
    for (const key of codeKeys) if (key) rowNumbersByCode.set(key, rowNumber);
    return null;
  }

  function claimRecord({ id, stored }: Candidate<Stored>, rowNumber: number): Match<Stored> {
    const otherRowNumber = rowNumbersByRecordId.get(id);
    if (otherRowNumber) return createProblem(null, 'duplicateRow', { otherRowNumber });
    rowNumbersByRecordId.set(id, rowNumber);
    return { stored };
  }

  function isCertainMatch(identity: Identity, { identity: other, isArchived }: Candidate<Stored>): boolean {
    if (identity.name !== other.name) return source.hasUniqueCodes && !isArchived;
    return source.hasUniqueCodes || !hasConflictingCode(identity, other);
  }

  /** Returns null when the row's codes do not decide it. */
  function matchByCode(identity: Identity, rowNumber: number): Match<Stored> | null {
    const duplicate = findDuplicateRow(identity, rowNumber);
    if (duplicate) return duplicate;
    const [first, second] = preferActive(
      source.findByCodes(identity).filter((candidate) => isCertainMatch(identity, candidate)),
    );
    if (!first) return null;
    if (!second) return claimRecord(first, rowNumber);
    const parameters = { name: first.displayName, otherName: second.displayName };
    return createProblem(null, source.hasUniqueCodes ? 'codesOfTwoItems' : 'severalMatches', parameters);
  }

  function matchByName(identity: Identity, rowNumber: number): Match<Stored> {
    const candidates = source
      .findByName(identity)
      .concat(source.hasUniqueCodes ? [] : source.findByCodes(identity))
      .filter(({ id }) => !rowNumbersByRecordId.has(id));
    const [first, second] = preferActive(
      candidates.filter(
        ({ identity: other }) =>
          identity.name === other.name &&
          (hasSharedCode(identity, other) || !hasConflictingCode(identity, other)),
      ),
    );
    if (first && second) return createProblem('name', 'severalMatches', { name: first.displayName });
    if (first) return claimRecord(first, rowNumber);

    // The row may be this record with changed details, or another one. Either assumption can corrupt the books.
    const similar = candidates.find((candidate) => !candidate.isArchived);
    if (!similar) return { stored: null };
    const cause = similar.identity.name === identity.name ? 'nameTaken' : 'codeTaken';
    return createProblem('name', cause, { name: similar.displayName });
  }

  return { matchByCode, matchByName };
}
