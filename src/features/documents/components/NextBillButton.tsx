import { router } from 'expo-router';
import { useRef } from 'react';

import { Button, HardwareKeyInput } from '../../../components';
import { LIMITS } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';

/** With `acceptsKeys`, Enter also starts the next bill, and a code scanned before it becomes the first item. */
export function NextBillButton({ acceptsKeys }: { acceptsKeys: boolean }) {
  const { t } = useTranslation();
  const hasSubmittedRef = useRef(false);

  function handleSubmit(text: string) {
    // Some scanners end a code with two line breaks.
    if (hasSubmittedRef.current) return;
    hasSubmittedRef.current = true;
    router.dismissTo(routes.newBill({ search: text.trim() || undefined }));
  }

  return (
    <>
      <Button label={t('documents.nextBill')} icon="add" onPress={() => router.dismissTo(routes.newBill())} />
      {acceptsKeys && (
        <HardwareKeyInput
          maxLength={LIMITS.maxNameLength}
          onSubmitEditing={(event) => handleSubmit(event.nativeEvent.text)}
        />
      )}
    </>
  );
}
