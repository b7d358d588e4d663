const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;
const LINE_FEED = 0x0a;
const CHARACTER_WIDTH_DOTS = 12;
const PAPER_WIDTHS_DOTS = { 58: 384, 80: 576 };

/**
 * Decodes one job into the lines and images that a printer would produce. It throws on an unknown or
 * truncated command, a byte outside printable ASCII, content wider than the paper, and a job that does
 * not begin with a reset and end with one cut.
 */
export function decodeEscPos(bytes: Uint8Array, widthMm: 58 | 80) {
  const paperWidthDots = PAPER_WIDTHS_DOTS[widthMm];
  const blocks = [];
  const style = { isBold: false, widthScale: 1, heightScale: 1 };
  let alignment = 0;
  let characters = [];
  let isCut = false;
  let offset = 0;

  function throwError(reason) {
    throw new Error(`Invalid ESC/POS at offset ${offset}: ${reason}`);
  }

  function readBytes(byteCount) {
    if (offset + byteCount > bytes.length) throwError('the command is truncated');
    offset += byteCount;
    return bytes.subarray(offset - byteCount, offset);
  }

  function readByte(...allowedValues) {
    const [value] = readBytes(1);
    if (allowedValues.length > 0 && !allowedValues.includes(value)) throwError(`unexpected value ${value}`);
    return value;
  }

  const readUint16 = () => readByte() + 256 * readByte();

  function assertLineStart(commandName) {
    if (characters.length > 0) throwError(`${commandName} is in the middle of a line`);
  }

  function getLeftDots(widthDots) {
    if (widthDots > paperWidthDots) throwError(`${widthDots} dots exceed the paper's ${paperWidthDots}`);
    return Math.floor(((paperWidthDots - widthDots) * alignment) / 2);
  }

  function endLine() {
    const widthDots = characters.reduce((sum, { widthScale }) => sum + widthScale * CHARACTER_WIDTH_DOTS, 0);
    const text = characters.map(({ character }) => character).join('');
    blocks.push({ kind: 'text', text, characters, leftDots: getLeftDots(widthDots) });
    characters = [];
  }

  function readRasterImage() {
    assertLineStart('an image');
    readByte(0x30);
    readByte(0);
    const width = 8 * readUint16();
    const height = readUint16();
    const packedDots = readBytes((width / 8) * height);
    const dots = Uint8Array.from(
      { length: width * height },
      (_, index) => (packedDots[index >> 3] >> (7 - (index % 8))) & 1,
    );
    const previous = blocks.at(-1);
    if (previous?.kind === 'image' && previous.width === width) {
      // Consecutive bands print without a gap, as one image.
      previous.height += height;
      previous.dots = Buffer.concat([previous.dots, dots]);
    } else {
      blocks.push({ kind: 'image', width, height, dots, leftDots: getLeftDots(width) });
    }
  }

  const commands = {
    [ESC]: {
      '@': () => offset === 2 || throwError('a reset follows the start of the job'),
      M: () => readByte(0),
      t: () => readByte(0),
      E: () => (style.isBold = readByte(0, 1) === 1),
      a: () => {
        assertLineStart('an alignment');
        alignment = readByte(0, 1, 2);
      },
    },
    [FS]: { '.': () => {} },
    [GS]: {
      '!': () => {
        const size = readByte(0x00, 0x01, 0x10, 0x11);
        Object.assign(style, { widthScale: (size >> 4) + 1, heightScale: (size & 1) + 1 });
      },
      v: readRasterImage,
      V: () => {
        assertLineStart('a cut');
        readByte(0, 1);
        isCut = true;
      },
    },
  };

  if (bytes[0] !== ESC || bytes[1] !== 0x40) throwError('the job does not begin with a reset');
  while (offset < bytes.length) {
    const byte = readByte();
    if (isCut) {
      if (byte !== LINE_FEED) throwError('content follows the cut');
    } else if (byte in commands) {
      const name = String.fromCharCode(readByte());
      (commands[byte][name] ?? (() => throwError(`unknown command ${byte} "${name}"`)))();
    } else if (byte === LINE_FEED) {
      endLine();
    } else if (byte >= 0x20 && byte <= 0x7e) {
      characters.push({ character: String.fromCharCode(byte), ...style });
    } else {
      throwError(`byte ${byte} is not printable ASCII`);
    }
  }
  if (!isCut) throwError('the job does not end with a cut');

  return {
    blocks,
    images: blocks.filter((block) => block.kind === 'image'),
    /** The non-blank text lines, with each run of spaces reduced to one. */
    lines: blocks.flatMap((block) => block.text?.trim().replace(/ +/g, ' ') || []),
  };
}
