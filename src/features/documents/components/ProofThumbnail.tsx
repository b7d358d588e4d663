import { useState } from 'react';
import { ActivityIndicator, Image, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, confirmAction, ErrorState, Icon, Notice, Sheet, Touchable } from '../../../components';
import type { AttachmentRow } from '../../../database/rows';
import { canEditRecord } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { createStylesHook, radius, spacing, useTheme } from '../../../theme';
import { getSaveErrorMessage, useBooks, useMember } from '../../session';
import { useAttachmentFile, type AttachmentFile } from '../hooks/useAttachmentFile';
import { attemptSharing } from '../services/sharing/attemptSharing';

const VIEWER_HEIGHT_RATIO = 0.5;

interface ProofSheetProps {
  title: string;
  attachment: AttachmentRow;
  file: AttachmentFile;
  onClose: () => void;
}

function ProofSheet({ title, attachment, file: { uri, hasFailed, retry }, onClose }: ProofSheetProps) {
  const { t } = useTranslation();
  const { feedback, sharing } = useServices();
  const books = useBooks();
  const canRemove = canEditRecord(useMember(), attachment);
  const { colors } = useTheme();
  const styles = useStyles();
  const height = useWindowDimensions().height * VIEWER_HEIGHT_RATIO;

  const sharePhoto = (photoUri: string) =>
    attemptSharing(feedback, () =>
      sharing.shareFile({ uri: photoUri, fileName: title, mimeType: attachment.mimeType }),
    );

  async function removePhoto() {
    const isConfirmed = await confirmAction({
      title: t('documents.proofs.removeTitle'),
      message: t('documents.proofs.removeMessage'),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await books
      .removeAttachment(attachment.id)
      .then(onClose, (error: unknown) => feedback.showToast(getSaveErrorMessage(error)));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {hasFailed ? (
        <ErrorState message={t('documents.proofs.unavailable')} onRetry={retry} />
      ) : (
        <View style={[styles.frame, { height }]}>
          {uri ? (
            <Image
              testID="proof-image"
              source={{ uri }}
              resizeMode="contain"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
          )}
        </View>
      )}
      {attachment.isPending && (
        <Notice tone="warning" icon="cloud-upload-outline" message={t('documents.proofs.pending')} />
      )}
      {uri && (
        <Button
          label={t('documents.proofs.share')}
          icon="share-social-outline"
          variant="secondary"
          onPress={() => sharePhoto(uri)}
        />
      )}
      {canRemove && (
        <Button
          label={t('documents.proofs.remove')}
          icon="trash-outline"
          variant="danger"
          onPress={removePhoto}
        />
      )}
    </Sheet>
  );
}

/** A proof photo that opens at full size. `position` counts from 1. */
export function ProofThumbnail({ attachment, position }: { attachment: AttachmentRow; position: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const file = useAttachmentFile(attachment);
  const [isOpen, setIsOpen] = useState(false);
  const title = t('documents.proofs.photo', { position });

  return (
    <>
      <Touchable aria-label={title} onPress={() => setIsOpen(true)} style={[styles.frame, styles.thumbnail]}>
        {file.uri && <Image source={{ uri: file.uri }} style={StyleSheet.absoluteFill} />}
        {file.hasFailed && <Icon name="cloud-offline-outline" color="textSecondary" />}
        {!file.uri && !file.hasFailed && <ActivityIndicator color={colors.primary} />}
        {attachment.isPending && (
          <View style={styles.pendingMark}>
            <Icon name="cloud-upload-outline" size={14} color="warning" />
          </View>
        )}
      </Touchable>
      {isOpen && (
        <ProofSheet title={title} attachment={attachment} file={file} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  thumbnail: { aspectRatio: 1, borderWidth: 1, borderColor: colors.border },
  pendingMark: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.warningContainer,
  },
}));
