import { readFileSync } from 'node:fs';

const FONT_FILES = {
  Latin: ['inter/400Regular/Inter_400Regular', 'inter/700Bold/Inter_700Bold'],
  Devanagari: [
    'noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular',
    'noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold',
  ],
  Tamil: [
    'noto-sans-tamil/400Regular/NotoSansTamil_400Regular',
    'noto-sans-tamil/700Bold/NotoSansTamil_700Bold',
  ],
};

/** Stands in for @shopify/react-native-skia, once `loadSkia` has resolved. */
export const skiaModule = {
  __esModule: true,
  ...jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/types'),
  Skia: null,
};

/** CanvasKit has no system fonts, so this gives every paragraph the fonts that a phone would fall back on. */
function installSystemFonts(skia) {
  const fontProvider = skia.TypefaceFontProvider.Make();
  for (const [family, files] of Object.entries(FONT_FILES)) {
    for (const file of files) {
      const bytes = new Uint8Array(readFileSync(require.resolve(`@expo-google-fonts/${file}.ttf`)));
      fontProvider.registerFont(skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes)), family);
    }
  }

  const factory = skia.ParagraphBuilder;
  skia.ParagraphBuilder = {
    Make(paragraphStyle) {
      const builder = factory.Make(paragraphStyle, fontProvider);
      const pushStyle = builder.pushStyle.bind(builder);
      builder.pushStyle = (style) => pushStyle({ ...style, fontFamilies: Object.keys(FONT_FILES) });
      return builder;
    },
  };
}

/** Loads the same Skia API over its WebAssembly build. */
export async function loadSkia() {
  const canvasKit = await jest.requireActual('canvaskit-wasm/bin/full/canvaskit')();
  const { JsiSkApi } = jest.requireActual('@shopify/react-native-skia/lib/commonjs/skia/web');
  skiaModule.Skia = JsiSkApi(canvasKit);
  installSystemFonts(skiaModule.Skia);
  return skiaModule.Skia;
}
