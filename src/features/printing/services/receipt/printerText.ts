const ASCII_EQUIVALENTS: [RegExp, string][] = [
  [/₹/g, 'Rs.'],
  [/[−‐‑–—]/g, '-'],
  [/[‘’]/g, "'"],
  [/[“”]/g, '"'],
  [/×/g, 'x'],
  [/…/g, '...'],
];

/** Overrides of text direction, which could reorder the digits of an amount on the same line. */
const BIDI_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

/** Returns `text` on one line, without the control characters that a printer would run as commands. */
export function sanitizeText(text: string): string {
  const singleLine = text.replace(BIDI_CONTROLS, '').replace(/[\p{Cc}\s]+/gu, ' ');
  return ASCII_EQUIVALENTS.reduce(
    (result, [pattern, ascii]) => result.replace(pattern, ascii),
    singleLine,
  ).trim();
}

/** Code pages differ between printers, so only these characters are safe to send as text. */
export function isPrintableAscii(text: string): boolean {
  return /^[ -~]*$/.test(text);
}
