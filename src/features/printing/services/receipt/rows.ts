// A receipt's content, independent of the paper's width and of the printer's commands.

export interface TextRow {
  kind: 'text';
  text: string;
  /** Aligned to the right edge, typically an amount. */
  trailingText: string;
  isCentered: boolean;
  emphasis: 'none' | 'bold' | 'large';
}

export type ReceiptRow =
  | TextRow
  | { kind: 'rule'; character: string }
  | { kind: 'image'; dataUri: string }
  | { kind: 'qrCode'; content: string };

export const RULE_ROW: ReceiptRow = { kind: 'rule', character: '-' };

export function createTextRow(
  text: string,
  trailingText = '',
  emphasis: TextRow['emphasis'] = 'none',
): TextRow {
  return { kind: 'text', text, trailingText, isCentered: false, emphasis };
}

export function createCenteredRow(text: string, emphasis: TextRow['emphasis'] = 'none'): TextRow {
  return { ...createTextRow(text, '', emphasis), isCentered: true };
}
