// At three UTF-8 bytes an Indic character, this stays within a file system's 255 bytes.
const MAX_STEM_LENGTH = 60;

/** Keeps the extension, and joins the Latin and Indic words before it with hyphens. */
export function sanitizeFileName(name: string): string {
  const [extension = ''] = /\.\w+$/.exec(name) ?? [];
  const words = name.slice(0, name.length - extension.length).match(/[\w\u0900-\u0dff]+/g) ?? ['document'];
  return words.join('-').slice(0, MAX_STEM_LENGTH) + extension;
}
