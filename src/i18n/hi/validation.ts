import type { validation as english } from '../en/validation';

export const validation: typeof english = {
  required: 'इसे भरें।',
  amount: 'रकम ऐसे लिखें: 1,200.50',
  amountTooLarge: 'सीमा ₹100 करोड़ है।',
  qty: 'मात्रा ऐसे लिखें: 2 या 1.250',
  qtyTooLarge: 'मात्रा 100 करोड़ से कम होनी चाहिए।',
  percent: '0 से 100 तक का प्रतिशत लिखें।',
  creditDays: 'पूरे दिन लिखें, {{maxCreditDays}} तक।',
  negative: 'यह शून्य से कम नहीं हो सकता।',
  zero: 'यह शून्य से ज़्यादा होना चाहिए।',
  nameTooLong: 'सीमा {{maxNameLength}} अक्षर है।',
  codeTooLong: 'सीमा {{maxCodeLength}} अक्षर है।',
  noteTooLong: 'सीमा {{maxNoteLength}} अक्षर है।',
  email: 'ई-मेल ऐसे लिखें: shop@example.com',
  mobile: '10 अंकों का मोबाइल नंबर लिखें।',
  hsn: 'HSN या SAC कोड 4, 6 या 8 अंकों का होता है।',
  upiId: 'UPI आईडी ऐसे लिखें: shop@bank',
  gstRate: 'GST दर चुनें।',
  gstin: 'यह GSTIN सही नहीं है। सभी 15 अक्षर जाँचें।',
  stateMismatch: 'यह GSTIN किसी दूसरे राज्य का है।',
};
