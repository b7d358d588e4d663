// The package root would bundle every locale.
import { ToWords } from 'to-words/en-IN';

const RUPEES_PER_CRORE = 10_000_000;

const converter = new ToWords();

/** Crores are converted separately, because the library would write 100 crore as "One Arab". */
function formatRupeesInWords(rupees: number): string {
  const croreCount = Math.floor(rupees / RUPEES_PER_CRORE);
  const remainder = rupees % RUPEES_PER_CRORE;
  if (croreCount === 0) return converter.convert(remainder);
  const croreWords = `${converter.convert(croreCount)} Crore`;
  return remainder === 0 ? croreWords : `${croreWords} ${converter.convert(remainder)}`;
}

/** "Rupees Six Hundred Seventy Four And Fifty Paise Only" */
export function formatAmountInWords(amountPaise: number): string {
  const paise = amountPaise % 100;
  const paiseWords = paise > 0 ? ` And ${converter.convert(paise)} Paise` : '';
  return `Rupees ${formatRupeesInWords((amountPaise - paise) / 100)}${paiseWords} Only`;
}
