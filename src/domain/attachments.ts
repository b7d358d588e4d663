import { LIMITS } from './limits';

const SIGNATURE_BYTE_COUNT = 12;

/** Each pattern matches a file's leading bytes, read as Latin-1 text. */
const IMAGE_SIGNATURES = [
  { mimeType: 'image/jpeg', pattern: /^\xff\xd8\xff/ },
  { mimeType: 'image/png', pattern: /^\x89PNG\r\n\x1a\n/ },
  { mimeType: 'image/webp', pattern: /^RIFF[^]{4}WEBP/ },
  { mimeType: 'image/gif', pattern: /^GIF8[79]a/ },
  { mimeType: 'image/heic', pattern: /^[^]{4}ftyp(?:heic|heix|mif1)/ },
];

/** Returns the type of the image that `bytes` starts with, or null for any other content. */
function detectImageMimeType(bytes: Uint8Array): string | null {
  const header = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  return IMAGE_SIGNATURES.find(({ pattern }) => pattern.test(header))?.mimeType ?? null;
}

/** Returns the type of the image in `bytes`, or the reason that it cannot be attached. */
export function inspectImage(
  bytes: Uint8Array,
): { mimeType: string } | { error: 'notImage' | 'fileTooLarge' } {
  if (bytes.length > LIMITS.maxAttachmentBytes) return { error: 'fileTooLarge' };
  const mimeType = detectImageMimeType(bytes);
  return mimeType === null ? { error: 'notImage' } : { mimeType };
}
