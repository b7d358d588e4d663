// The package root would bundle every locale.
import { ToWords } from 'to-words/en-IN';

const converter = new ToWords();

/** "Rupees Six Hundred Seventy Four And Fifty Paise Only" */
export function formatAmountInWords(amountPaise: number): string {
  const paise = amountPaise % 100;
  const rupeeWords = converter.convert((amountPaise - paise) / 100);
  const paiseWords = paise > 0 ? ` And ${converter.convert(paise)} Paise` : '';
  return `Rupees ${rupeeWords}${paiseWords} Only`;
}
