/** Returns the 10 digits of an Indian mobile number, or null when `text` is not one. */
export function normalizeMobileNumber(text: string): string | null {
  // Contact pickers wrap numbers in invisible text-direction marks.
  const compactText = text.replace(/[\s().\u200e\u202a-\u202e-]/g, '');
  return /^(?:\+91|0091|91|0)?([6-9]\d{9})$/.exec(compactText)?.[1] ?? null;
}
