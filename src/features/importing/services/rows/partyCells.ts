import {
  creditDaysRule,
  emailRule,
  mobileRule,
  noteRule,
  partyGstinRule,
  STATES,
  type PartyType,
} from '../../../../domain';
import type { PartyValues } from '../../../parties/services/partySchema';
import { createKeywordLookup } from '../keywords';
import {
  createDigitsParser,
  createKeywordParser,
  createRuleParser,
  readName,
  type CellParser,
  type RowReader,
} from './cells';

/** Abbreviations, former names and Hindi names, by GST state code. */
const OTHER_STATE_NAMES: Record<(typeof STATES)[number]['code'], string> = {
  '01': 'jk, j and k, जम्मू और कश्मीर, जम्मू कश्मीर',
  '02': 'hp, हिमाचल प्रदेश',
  '03': 'pb, पंजाब',
  '04': 'ch, चंडीगढ़',
  '05': 'uk, uttaranchal, उत्तराखंड',
  '06': 'hr, हरियाणा',
  '07': 'dl, new delhi, nct of delhi, दिल्ली',
  '08': 'rj, राजस्थान',
  '09': 'up, उत्तर प्रदेश',
  '10': 'br, बिहार',
  '11': 'sk, सिक्किम',
  '12': 'ar, अरुणाचल प्रदेश',
  '13': 'nl, नागालैंड',
  '14': 'mn, मणिपुर',
  '15': 'mz, मिज़ोरम',
  '16': 'tr, त्रिपुरा',
  '17': 'ml, मेघालय',
  '18': 'as, असम',
  '19': 'wb, पश्चिम बंगाल',
  '20': 'jh, झारखंड',
  '21': 'od, or, orissa, ओडिशा',
  '22': 'cg, chattisgarh, छत्तीसगढ़',
  '23': 'mp, मध्य प्रदेश',
  '24': 'gj, गुजरात',
  '26': 'dn, dd, daman and diu, dadra and nagar haveli, दादरा और नगर हवेली और दमन और दीव',
  '27': 'mh, महाराष्ट्र',
  '29': 'ka, कर्नाटक',
  '30': 'ga, गोवा',
  '31': 'ld, लक्षद्वीप',
  '32': 'kl, केरल',
  '33': 'tn, तमिलनाडु',
  '34': 'py, pondicherry, पुडुचेरी',
  '35': 'an, andaman and nicobar, अंडमान और निकोबार द्वीप समूह',
  '36': 'ts, tg, तेलंगाना',
  '37': 'ap, आंध्र प्रदेश',
  '38': 'la, लद्दाख',
  '97': 'अन्य क्षेत्र',
};

const findStateCode = createKeywordLookup(
  STATES.map(({ code, name }) => {
    const spellings = [
      name,
      code,
      Number(code),
      `${code} ${name}`,
      `${name} ${code}`,
      OTHER_STATE_NAMES[code],
    ];
    return [code, spellings.join(',')] as const;
  }),
);

export const findPartyType = createKeywordLookup<PartyType>([
  ['customer', 'customer, customers, buyer, client, debtor, debtors, sundry debtor, sundry debtors, ग्राहक'],
  [
    'supplier',
    'supplier, suppliers, vendor, seller, creditor, creditors, sundry creditor, sundry creditors, सप्लायर',
  ],
]);

export const parsePartyType = createKeywordParser(findPartyType, 'importing.problems.partyType');
const parseState = createKeywordParser(
  (text) => findStateCode(text.replace(/&/g, 'and')),
  'importing.problems.state',
);
const parsePhone = createDigitsParser(mobileRule);
const parseEmail = createRuleParser(emailRule);
const parseAddress = createRuleParser(noteRule);
const parseGstinText = createRuleParser(partyGstinRule);
const parseDayCount = createDigitsParser(creditDaysRule);

const parseGstin: CellParser<string | undefined> = (text) =>
  /^(?:urp|urd|unregistered)$/i.test(text) ? { value: undefined } : parseGstinText(text);
const parseCreditDays: CellParser<string> = (text) => parseDayCount(text.replace(/(?:days?|दिन)$/i, ''));

/** Returns the values that the row gives. An empty or faulty cell gives undefined. */
export function readPartyCells(reader: RowReader): Partial<PartyValues> {
  return {
    name: readName(reader),
    phone: reader.readCell('phone', parsePhone),
    gstin: reader.readCell('gstin', parseGstin),
    stateCode: reader.readCell('state', parseState),
    address: reader.readCell('address', parseAddress),
    email: reader.readCell('email', parseEmail),
    creditDays: reader.readCell('creditDays', parseCreditDays),
  };
}
