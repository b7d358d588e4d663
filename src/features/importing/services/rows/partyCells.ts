import {
  creditDaysRule,
  emailRule,
  mobileRule,
  noteRule,
  partyGstinRule,
  STATES,
  type PartyType,
  type StateCode,
} from '../../../../domain';
import { states as hindiStateNames } from '../../../../i18n/hi/states';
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

/** Abbreviations, former names and short forms, by GST state code. */
const OTHER_STATE_NAMES: Partial<Record<StateCode, string>> = {
  '01': 'jk, j and k, जम्मू कश्मीर',
  '02': 'hp',
  '03': 'pb',
  '04': 'ch',
  '05': 'uk, uttaranchal',
  '06': 'hr',
  '07': 'dl, new delhi, nct of delhi',
  '08': 'rj',
  '09': 'up',
  '10': 'br',
  '11': 'sk',
  '12': 'ar',
  '13': 'nl',
  '14': 'mn',
  '15': 'mz',
  '16': 'tr',
  '17': 'ml',
  '18': 'as',
  '19': 'wb',
  '20': 'jh',
  '21': 'od, or, orissa',
  '22': 'cg, chattisgarh',
  '23': 'mp',
  '24': 'gj',
  '26': 'dn, dd, daman and diu, dadra and nagar haveli',
  '27': 'mh',
  '29': 'ka',
  '30': 'ga',
  '31': 'ld',
  '32': 'kl',
  '33': 'tn',
  '34': 'py, pondicherry',
  '35': 'an, andaman and nicobar',
  '36': 'ts, tg',
  '37': 'ap',
  '38': 'la',
};

const findStateCode = createKeywordLookup(
  STATES.map(({ code, name }) => {
    const spellings = [
      name,
      code,
      Number(code),
      `${code} ${name}`,
      `${name} ${code}`,
      hindiStateNames[code],
      OTHER_STATE_NAMES[code] ?? name,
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

/** Returns the values that the row gives. An empty or invalid cell gives undefined. */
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
