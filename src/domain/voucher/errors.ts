/** Why a voucher cannot be saved or posted. Each code has a translated message. */
export type VoucherErrorCode =
  | 'malformed'
  | 'noLines'
  | 'tooManyLines'
  | 'amountTooLarge'
  | 'discountTooLarge'
  | 'roundOffTooLarge'
  | 'unbalanced'
  | 'tooFewJournalLines'
  | 'overpaid'
  | 'walkInUnpaid'
  | 'futureDate'
  | 'booksLocked'
  | 'roleNotAllowed'
  | 'notMember'
  | 'discardedByOwner'
  | 'originalMissing'
  | 'originalCancelled'
  | 'hasNotes'
  | 'hasBounces'
  | 'alreadyBounced'
  | 'alreadyConverted'
  | 'openingChanged'
  | 'returnExceedsOriginal';

export class VoucherError extends Error {
  constructor(
    readonly code: VoucherErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'VoucherError';
  }
}
