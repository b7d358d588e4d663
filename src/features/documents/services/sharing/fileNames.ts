// At three UTF-8 bytes an Indic character, this stays within a file system's 255 bytes.
const MAX_NAME_LENGTH = 60;

/** Keeps Latin and Indic letters, digits and dots. Every other run of characters becomes a hyphen. */
export function sanitizeFileName(name: string): string {
  const words = name.match(/[\w\u0900-\u0dff][\w.\u0900-\u0dff]*/g) ?? ['document'];
  const [, stem = '', extension = ''] = /^(.*?)(\.\w{1,5})?$/.exec(words.join('-')) ?? [];
  return stem.slice(0, MAX_NAME_LENGTH) + extension;
}
