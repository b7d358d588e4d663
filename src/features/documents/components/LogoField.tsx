import { useState } from 'react';
import { Image } from 'react-native';

import { Column, IconButton, IconTile, Row, Text, Touchable } from '../../../components';
import { useTranslation } from '../../../i18n';
import type { ImageSource } from '../../../services/documents';
import { createStylesHook, radius, spacing } from '../../../theme';
import { createDataUri, LOGO_FORMAT, type Logo } from '../services/attachments/logo';
import { usePickImage } from '../hooks/usePickImage';
import { ImageSourceSheet } from './ImageSourceSheet';

const LOGO_SIZE = 56;

/** Picks a logo without saving it. `saveLogo` saves the value. */
export function LogoField({
  value,
  onChange,
}: {
  value: Logo | null;
  onChange: (logo: Logo | null) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const pickImage = usePickImage(LOGO_FORMAT);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const actionLabel = t(value ? 'documents.logo.change' : 'documents.logo.add');

  async function pickLogo(source: ImageSource) {
    const image = await pickImage(source);
    if (image) onChange({ dataUri: createDataUri(image.mimeType, image.base64), image });
  }

  return (
    <Row>
      <Touchable aria-label={actionLabel} onPress={() => setIsChoosingSource(true)} style={styles.button}>
        {value ? (
          <Image
            source={{ uri: value.dataUri }}
            aria-label={t('documents.logo.label')}
            resizeMode="contain"
            style={styles.logo}
          />
        ) : (
          <IconTile name="image-outline" size={LOGO_SIZE} />
        )}
        <Column fills>
          <Text variant="bodyStrong" color="primaryText">
            {actionLabel}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('documents.logo.hint')}
          </Text>
        </Column>
      </Touchable>
      {value && (
        <IconButton icon="trash-outline" label={t('documents.logo.remove')} onPress={() => onChange(null)} />
      )}
      {isChoosingSource && (
        <ImageSourceSheet
          title={t('documents.logo.label')}
          onPick={pickLogo}
          onClose={() => setIsChoosingSource(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  logo: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));
