import { useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Column, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { createStylesHook, radius, shadows } from '../../../theme';
import { useBusiness, useQuery } from '../../session';
import { useLogoDataUri } from '../hooks/useLogoDataUri';
import { renderPreviewHtml } from '../services/invoice/invoiceHtml';
import { getDocument } from '../services/model/queries';
import type { DocumentSource } from '../services/model/types';

const INITIAL_HEIGHT = 420;
/** A taller document scrolls in a frame, which bounds the web view's memory and limits the scroll to the proofs. */
const MAX_FITTED_HEIGHT = 2400;
const FRAME_HEIGHT_RATIO = 0.5;

export function DocumentPreview({ source }: { source: DocumentSource }) {
  const { t } = useTranslation();
  const { HtmlView } = useServices();
  const styles = useStyles();
  const frameHeight = useWindowDimensions().height * FRAME_HEIGHT_RATIO;
  const document = useQuery(getDocument, source, useBusiness());
  const logoDataUri = useLogoDataUri();
  const html = useMemo(() => document && renderPreviewHtml(document, logoDataUri), [document, logoDataUri]);
  const [contentHeight, setContentHeight] = useState(INITIAL_HEIGHT);
  if (!document || !html) return null;

  // The extra point absorbs the rounding of the measured height.
  const fittedHeight = contentHeight + 1;
  const isScrollable = contentHeight > MAX_FITTED_HEIGHT;
  return (
    <Column gap="sm">
      {isScrollable && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('documents.scrollHint')}
        </Text>
      )}
      <View style={styles.paper}>
        <View style={{ height: isScrollable ? frameHeight : fittedHeight }}>
          <HtmlView
            html={html}
            label={t('documents.previewLabel', { number: document.number })}
            isScrollable={isScrollable}
            onContentHeightChange={setContentHeight}
          />
        </View>
      </View>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  paper: {
    padding: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.badge,
    backgroundColor: colors.paper,
    boxShadow: shadows.card,
  },
}));
