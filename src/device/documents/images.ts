import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { Images } from '../../services/documents';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };
const JPEG_QUALITY = 0.7;

export const images: Images = {
  async pickImage(source) {
    // The system's photo picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    return asset ? { status: 'picked', uri: asset.uri } : { status: 'cancelled' };
  },

  async shrinkImage(uri, { maxEdgePx, format }) {
    const context = ImageManipulator.manipulate(uri);
    // The picker's dimensions can be 0, so the decoded image is measured instead.
    const original = await context.renderAsync();
    if (Math.max(original.width, original.height) > maxEdgePx) {
      context.resize(original.width > original.height ? { width: maxEdgePx } : { height: maxEdgePx });
    }
    const resized = await context.renderAsync();
    const result = await resized.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY });
    for (const nativeObject of [original, resized, context]) nativeObject.release();
    return result.uri;
  },
};
