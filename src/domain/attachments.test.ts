import { detectImageMimeType, findAttachmentError } from './attachments';
import { LIMITS } from './limits';

function createFile(header, byteCount = 100) {
  const bytes = Buffer.alloc(byteCount);
  bytes.write(header, 'latin1');
  return bytes;
}

describe('detectImageMimeType', () => {
  it.each([
    ['image/jpeg', '\xff\xd8\xff\xe0'],
    ['image/png', '\x89PNG\r\n\x1a\n'],
    ['image/webp', 'RIFF\n\0\0\0WEBP'],
    ['image/gif', 'GIF89a'],
    ['image/heic', '\0\0\0\x18ftypheic'],
  ])('detects %s', (expectedType, header) => {
    expect(detectImageMimeType(createFile(header))).toBe(expectedType);
  });

  it.each([
    ['PDF', '%PDF-1.7'],
    ['SVG', '<svg xmlns='],
    ['WAV', 'RIFF\0\0\0\0WAVE'],
    ['MP4', '\0\0\0\x18ftypmp42'],
  ])('returns null for %s', (_format, header) => {
    expect(detectImageMimeType(createFile(header))).toBeNull();
  });
});

describe('findAttachmentError', () => {
  it('accepts an image of exactly 5 MB', () => {
    expect(findAttachmentError(createFile('GIF89a', LIMITS.maxAttachmentBytes))).toBeNull();
  });

  it('refuses an image one byte above 5 MB', () => {
    expect(findAttachmentError(createFile('GIF89a', LIMITS.maxAttachmentBytes + 1))).toBe('fileTooLarge');
  });

  it('refuses an empty file', () => {
    expect(findAttachmentError(new Uint8Array())).toBe('notImage');
  });
});
