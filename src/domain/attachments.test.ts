import { inspectImage } from './attachments';
import { LIMITS } from './limits';

function createFile(header, byteCount = 100) {
  const bytes = Buffer.alloc(byteCount);
  bytes.write(header, 'latin1');
  return bytes;
}

describe('the type check of inspectImage', () => {
  it.each([
    ['image/jpeg', '\xff\xd8\xff\xe0'],
    ['image/png', '\x89PNG\r\n\x1a\n'],
    ['image/webp', 'RIFF\n\0\0\0WEBP'],
    ['image/gif', 'GIF89a'],
    ['image/heic', '\0\0\0\x18ftypheic'],
  ])('detects %s', (expectedType, header) => {
    expect(inspectImage(createFile(header))).toEqual({ mimeType: expectedType });
  });

  it.each([
    ['PDF', '%PDF-1.7'],
    ['SVG', '<svg xmlns='],
    ['WAV', 'RIFF\0\0\0\0WAVE'],
    ['MP4', '\0\0\0\x18ftypmp42'],
  ])('refuses %s', (_format, header) => {
    expect(inspectImage(createFile(header))).toEqual({ error: 'notImage' });
  });
});

describe('the size check of inspectImage', () => {
  it('accepts an image of exactly 5 MB', () => {
    expect(inspectImage(createFile('GIF89a', LIMITS.maxAttachmentBytes))).toEqual({ mimeType: 'image/gif' });
  });

  it('refuses an image one byte above 5 MB', () => {
    expect(inspectImage(createFile('GIF89a', LIMITS.maxAttachmentBytes + 1))).toEqual({
      error: 'fileTooLarge',
    });
  });

  it('refuses an empty file', () => {
    expect(inspectImage(new Uint8Array())).toEqual({ error: 'notImage' });
  });
});
