import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  tagline: 'आपकी दुकान के बिल, स्टॉक और खाता',
  emailTitle: 'साइन इन करें या अकाउंट बनाएँ',
  emailHint: 'हम आपको ई-मेल पर 6 अंकों का कोड भेजेंगे। पासवर्ड याद रखने की ज़रूरत नहीं।',
  emailLabel: 'ई-मेल पता',
  sendCode: 'कोड भेजें',
  codeTitle: 'अपना कोड लिखें',
  codeLabel: '6 अंकों का कोड',
  codeSent: 'हमने {{email}} पर 6 अंक भेजे हैं।',
  codeSentEarlier: '{{email}} पर कोड पहले ही भेजा जा चुका है। सबसे नया कोड लिखें, या नए कोड के लिए रुकें।',
  changeEmail: 'ई-मेल बदलें',
  signIn: 'साइन इन',
  resend: 'नया कोड भेजें',
  resendIn: '{{time}} में नया कोड भेज सकेंगे',
  errors: {
    incomplete: 'पूरे 6 अंक लिखें।',
    wrong_one: 'कोड गलत है। {{count}} मौका बचा है।',
    wrong_other: 'कोड गलत है। {{count}} मौके बचे हैं।',
    expired: 'इस कोड का समय निकल गया। नया कोड मँगाएँ।',
    locked: 'बहुत बार गलत कोड लिखा गया। नया कोड मँगाएँ।',
    mailFailed: 'ई-मेल नहीं जा पाया। पता जाँचकर फिर कोशिश करें।',
    rateLimited: 'बहुत ज़्यादा कोशिशें हुईं। थोड़ी देर बाद कोशिश करें।',
  },
};
