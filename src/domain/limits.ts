/** Input limits that the forms, the functions and the Firestore rules all enforce. */
export const LIMITS = {
  maxVoucherLines: 500,
  /** ₹100 crore. */
  maxAmountPaise: 100_000_000_000,
  maxQtyMilli: 999_999_999_999,
  maxPayments: 20,
  maxNameLength: 200,
  maxCodeLength: 64,
  maxNoteLength: 500,
  maxTermsLength: 1000,
  maxCreditDays: 365,
  maxPurchaseRoundOffPaise: 100,
  maxAttachmentBytes: 5 * 1024 * 1024,
  maxAttachmentsPerVoucher: 5,
  maxVouchersPerCall: 100,
  maxBytesPerCall: 1_000_000,
} as const;
