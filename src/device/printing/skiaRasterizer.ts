import {
  AlphaType,
  ColorType,
  FilterMode,
  FontWeight,
  MipmapMode,
  Skia,
  TextAlign,
  type SkCanvas,
  type SkParagraph,
} from '@shopify/react-native-skia';

import type { Bitmap, Rasterizer, RasterText } from '../../services/printing';

const TRAILING_GAP_DOTS = 12;
const MAX_TRAILING_WIDTH_RATIO = 0.65;

function renderBitmap(width: number, height: number, draw: (canvas: SkCanvas) => void): Bitmap {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot create a surface of width ${width} and height ${height}`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color('white'));
  draw(canvas);

  const snapshot = surface.makeImageSnapshot();
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const data = snapshot.readPixels(0, 0, format);
  snapshot.dispose();
  surface.dispose();
  if (!(data instanceof Uint8Array)) throw new Error('readPixels returned no 8-bit pixels');
  return { width, height, data };
}

/** No font family is named, so Skia picks the system's font for each script. */
function createParagraph(
  text: string,
  textAlign: TextAlign,
  request: RasterText,
  width: number,
): SkParagraph {
  const paragraph = Skia.ParagraphBuilder.Make({ textAlign })
    .pushStyle({
      color: Skia.Color('black'),
      fontSize: request.fontSizeDots,
      fontStyle: { weight: request.isBold ? FontWeight.Bold : FontWeight.Normal },
    })
    .addText(text)
    .build();
  paragraph.layout(width);
  return paragraph;
}

export const skiaRasterizer: Rasterizer = {
  async drawText(request) {
    const { text, trailingText, isCentered, widthDots } = request;
    const trailingWidth = Math.floor(widthDots * MAX_TRAILING_WIDTH_RATIO);
    const trailing = createParagraph(trailingText, TextAlign.Right, request, trailingWidth);
    const reservedWidth = trailingText ? Math.ceil(trailing.getLongestLine()) + TRAILING_GAP_DOTS : 0;
    const textAlign = isCentered ? TextAlign.Center : TextAlign.Left;
    const leading = createParagraph(text, textAlign, request, widthDots - reservedWidth);

    const height = Math.ceil(Math.max(leading.getHeight(), trailing.getHeight()));
    const bitmap = renderBitmap(widthDots, height, (canvas) => {
      leading.paint(canvas, 0, 0);
      trailing.paint(canvas, widthDots - trailingWidth, 0);
    });
    leading.dispose();
    trailing.dispose();
    return bitmap;
  },

  async drawImage(dataUri, maxSize) {
    const base64 = dataUri.slice(dataUri.indexOf(',') + 1);
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(base64));
    if (!image) return null;

    const scale = Math.min(1, maxSize.width / image.width(), maxSize.height / image.height());
    const width = Math.max(1, Math.round(image.width() * scale));
    const height = Math.max(1, Math.round(image.height() * scale));
    const source = Skia.XYWHRect(0, 0, image.width(), image.height());
    const destination = Skia.XYWHRect(0, 0, width, height);
    const bitmap = renderBitmap(width, height, (canvas) =>
      canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.Linear),
    );
    image.dispose();
    return bitmap;
  },
};
