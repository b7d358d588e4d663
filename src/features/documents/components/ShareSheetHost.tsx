import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { FormSheet, Grid, TextField, Tile } from '../../../components';
import { normalizeMobileNumber } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useWindowClass } from '../../../theme';
import {
  answerDestinationRequest,
  mobileFormSchema,
  useDestinationStore,
  type Recipient,
} from '../services/sharing/destinations';

const dismissRequest = () => answerDestinationRequest(null);

function ShareSheet({ recipient }: { recipient: Recipient }) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(mobileFormSchema),
    defaultValues: { phone: recipient.phone ?? '' },
  });

  const sendToMobile = (channel: 'whatsApp' | 'sms') =>
    handleSubmit(({ phone }) =>
      answerDestinationRequest({ channel, address: normalizeMobileNumber(phone) ?? '' }),
    )();

  return (
    <FormSheet title={t('documents.share.title')} isDirty={formState.isDirty} onClose={dismissRequest}>
      <TextField
        control={control}
        name="phone"
        isLast
        kind="phone"
        label={t('documents.share.mobile')}
        hint={t('documents.share.mobileHint')}
      />
      <Grid columnCount={isNarrow ? 2 : 4}>
        <Tile
          label={t('documents.share.whatsApp')}
          icon="logo-whatsapp"
          tone="success"
          onPress={() => sendToMobile('whatsApp')}
        />
        <Tile
          label={t('documents.share.sms')}
          icon="chatbubble-outline"
          onPress={() => sendToMobile('sms')}
        />
        <Tile
          label={t('documents.share.email')}
          icon="mail-outline"
          tone="accent"
          onPress={() => answerDestinationRequest({ channel: 'email', address: recipient.email ?? '' })}
        />
        <Tile
          label={t('documents.share.other')}
          icon="share-social-outline"
          tone="neutral"
          onPress={() => answerDestinationRequest({ channel: 'other', address: '' })}
        />
      </Grid>
    </FormSheet>
  );
}

/** Shows the sheet for `sharePdf`. The layout of the books renders it once. */
export function ShareSheetHost() {
  const request = useDestinationStore((state) => state.request);
  useEffect(() => dismissRequest, []);
  return request && <ShareSheet key={request.recipient.phone} recipient={request.recipient} />;
}
