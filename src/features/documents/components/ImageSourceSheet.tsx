import { ActionSheet } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ImageSource } from '../../../services/documents';

interface ImageSourceSheetProps {
  title: string;
  onPick: (source: ImageSource) => unknown;
  onClose: () => void;
}

export function ImageSourceSheet({ title, onPick, onClose }: ImageSourceSheetProps) {
  const { t } = useTranslation();
  return (
    <ActionSheet
      title={title}
      actions={[
        { label: t('documents.images.camera'), icon: 'camera-outline', onPress: () => onPick('camera') },
        { label: t('documents.images.gallery'), icon: 'images-outline', onPress: () => onPick('gallery') },
      ]}
      onClose={onClose}
    />
  );
}
