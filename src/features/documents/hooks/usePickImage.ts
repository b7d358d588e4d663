import { confirmAction } from '../../../components';
import { inspectImage } from '../../../domain/attachments';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import type { ImageFormat, ImageSource } from '../../../services/documents';

export interface PickedImage {
  base64: string;
  mimeType: string;
  sizeBytes: number;
}

/**
 * Returns a function that takes or picks an image and shrinks it to `format`. That function resolves
 * with null when the user cancels, or after it has shown why the image cannot be used.
 */
export function usePickImage(format: ImageFormat) {
  const { t } = useTranslation();
  const { feedback, files, images, links } = useServices();

  async function offerSystemSettings() {
    const isConfirmed = await confirmAction({
      title: t('documents.images.refusedTitle'),
      message: t('documents.images.refusedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) await links.openSystemSettings();
  }

  async function readImage(uri: string): Promise<PickedImage | null> {
    const bytes = await files.readBytes(uri);
    const result = inspectImage(bytes);
    if ('error' in result) {
      feedback.showToast(t(`documents.images.${result.error}`));
      return null;
    }
    return { base64: await files.readBase64(uri), mimeType: result.mimeType, sizeBytes: bytes.length };
  }

  return async function pickImage(source: ImageSource): Promise<PickedImage | null> {
    try {
      const result = await images.pickImage(source);
      if (result.status === 'picked') return await readImage(await images.shrinkImage(result.uri, format));
      if (result.status === 'denied') await offerSystemSettings();
    } catch {
      feedback.showToast(t('documents.images.unreadable'));
    }
    return null;
  };
}
