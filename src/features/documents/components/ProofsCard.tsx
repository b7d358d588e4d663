import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Grid, Icon, Text, Touchable } from '../../../components';
import { getVoucherSummary, listAttachments } from '../../../database';
import { canEditRecord, LIMITS } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import type { ImageFormat, ImageSource } from '../../../services/documents';
import { createStylesHook, radius, sizes, spacing, useTheme } from '../../../theme';
import { getSaveErrorMessage, useBooks, useMember, useQuery } from '../../session';
import { addAttachment } from '../services/attachments/attachmentFiles';
import { usePickImage } from '../hooks/usePickImage';
import { ImageSourceSheet } from './ImageSourceSheet';
import { ProofThumbnail } from './ProofThumbnail';

/** Large enough to read a cheque or a printed bill, and a few hundred kilobytes to upload. */
const PROOF_FORMAT: ImageFormat = { maxEdgePx: 1920, format: 'jpeg' };
const MAX_PROOF_COUNT = LIMITS.maxAttachmentsPerVoucher;

export function ProofsCard({ voucherId }: { voucherId: string }) {
  const { t } = useTranslation();
  const services = useServices();
  const books = useBooks();
  const member = useMember();
  const { colors } = useTheme();
  const styles = useStyles();
  const voucher = useQuery(getVoucherSummary, voucherId);
  const proofs = useQuery(listAttachments, voucherId);
  const pickImage = usePickImage(PROOF_FORMAT);
  const [step, setStep] = useState<'idle' | 'choosingSource' | 'adding'>('idle');

  const canAdd = voucher !== null && canEditRecord(member, voucher) && proofs.length < MAX_PROOF_COUNT;
  if (!canAdd && proofs.length === 0) return null;

  async function addProof(source: ImageSource) {
    setStep('adding');
    try {
      const image = await pickImage(source);
      if (image) await addAttachment(services, books, image, voucherId);
    } catch (error) {
      services.feedback.showToast(getSaveErrorMessage(error));
    }
    setStep('idle');
  }

  const label = t(canAdd ? 'documents.proofs.add' : 'documents.proofs.title');
  const color = canAdd ? 'primaryText' : 'text';
  const heading = (
    <>
      {step === 'adding' ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon name="camera-outline" size={20} color={color} />
      )}
      <Text variant="labelStrong" color={color} style={styles.label}>
        {label}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('common.progress', { done: proofs.length, total: MAX_PROOF_COUNT })}
      </Text>
    </>
  );

  return (
    <View style={[styles.card, proofs.length === 0 && styles.emptyCard]}>
      {canAdd ? (
        <Touchable
          aria-label={label}
          disabled={step === 'adding'}
          onPress={() => setStep('choosingSource')}
          style={styles.heading}
        >
          {heading}
        </Touchable>
      ) : (
        <View style={styles.heading}>{heading}</View>
      )}
      {proofs.length > 0 && (
        <View style={styles.photos}>
          <Grid columnCount={MAX_PROOF_COUNT}>
            {proofs.map((proof, index) => (
              <ProofThumbnail key={proof.id} attachment={proof} position={index + 1} />
            ))}
          </Grid>
        </View>
      )}
      {step === 'choosingSource' && (
        <ImageSourceSheet title={label} onPick={addProof} onClose={() => setStep('idle')} />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  emptyCard: { borderStyle: 'dashed', borderColor: colors.borderStrong },
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  label: { flex: 1 },
  photos: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
