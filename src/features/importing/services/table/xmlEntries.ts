import { Unzip, UnzipInflate } from 'fflate';
import { Parser } from 'saxen';

import type { Task } from '../../../../database/reports';
import { ImportFileError } from './limits';

// Workbook libraries parse a whole sheet in one call or in a Worker, which Hermes lacks.
// Streaming the archive through an inflater and a SAX parser lets the work yield to the UI.

const ARCHIVE_CHUNK_BYTES = 4 * 1024;
const XML_CHUNK_BYTES = 8 * 1024;
/** The sheet of a 20 MB workbook inflates to about this size. */
const MAX_ENTRY_BYTES = 200 * 1024 * 1024;

export type XmlAttributes = Record<string, string | undefined>;

/** Tag names have no namespace prefix. Entities are decoded in text, but not in attributes. */
export interface XmlHandlers {
  onOpenTag(name: string, getAttributes: () => XmlAttributes, decode: (text: string) => string): void;
  onCloseTag?(name: string): void;
  onText?(text: string): void;
}

export const removePrefix = (name: string) => name.slice(name.indexOf(':') + 1);

function createParser({ onOpenTag, onCloseTag, onText }: XmlHandlers): Parser {
  return new Parser()
    .on('openTag', (name, getAttributes, decode) => onOpenTag(removePrefix(name), getAttributes, decode))
    .on('closeTag', (name) => onCloseTag?.(removePrefix(name)))
    .on('text', (text, decode) => onText?.(decode(text)))
    .on('cdata', (text) => onText?.(text));
}

/** Yields the inflated bytes of the entry at `path`, or empty chunks when there is no such entry. */
function* inflateEntry(archive: Uint8Array, path: string) {
  const chunks: Uint8Array[] = [];
  let isComplete = false;
  const unzip = new Unzip((entry) => {
    if (entry.name !== path) return;
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      chunks.push(chunk);
      isComplete = isFinal;
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length && !isComplete; offset += ARCHIVE_CHUNK_BYTES) {
    const endOffset = offset + ARCHIVE_CHUNK_BYTES;
    unzip.push(archive.subarray(offset, endOffset), endOffset >= archive.length);
    yield { offset, chunks: chunks.splice(0) };
  }
}

/** Calls `handlers` for the XML entry at `path` in the zip `archive`. A missing entry calls none. */
export function* parseXmlEntry(archive: Uint8Array, path: string, handlers: XmlHandlers): Task<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parser = createParser(handlers);
  let entryBytes = 0;

  for (const { offset, chunks } of inflateEntry(archive, path)) {
    const progress = { doneCount: offset, totalCount: archive.length };
    for (const chunk of chunks) {
      entryBytes += chunk.length;
      if (entryBytes > MAX_ENTRY_BYTES) throw new ImportFileError('tooLarge');
      for (let start = 0; start < chunk.length; start += XML_CHUNK_BYTES) {
        parser.write(decoder.decode(chunk.subarray(start, start + XML_CHUNK_BYTES), { stream: true }));
        yield progress;
      }
    }
    yield progress;
  }
  if (entryBytes > 0) parser.end();
}
