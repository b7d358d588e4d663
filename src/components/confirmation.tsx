import { useEffect } from 'react';
import { create } from 'zustand';

import { useTranslation } from '../i18n';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Aborting it closes the sheet, as a dismissal does. */
  signal?: AbortSignal;
}

type ConfirmationRequest = Confirmation & { id: number; resolve: (isConfirmed: boolean) => void };

const useConfirmationStore = create<{ request: ConfirmationRequest | null }>(() => ({ request: null }));

let lastRequestId = 0;

/** Asks the user in a sheet. Resolves with false when they dismiss it. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  cancelRequest();
  const id = ++lastRequestId;
  confirmation.signal?.addEventListener('abort', () => {
    if (useConfirmationStore.getState().request?.id === id) cancelRequest();
  });
  return new Promise((resolve) => {
    useConfirmationStore.setState({ request: { ...confirmation, id, resolve } });
  });
}

function cancelRequest(): void {
  useConfirmationStore.getState().request?.resolve(false);
  useConfirmationStore.setState({ request: null });
}

/** Shows the sheet for `confirmAction`. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const request = useConfirmationStore((state) => state.request);
  // A question must not outlive its screen, or the next user to sign in would be asked it.
  useEffect(() => cancelRequest, []);
  if (!request) return null;

  const sendAnswer = (isConfirmed: boolean) => {
    useConfirmationStore.setState({ request: null });
    request.resolve(isConfirmed);
  };
  return (
    <Sheet key={request.id} title={request.title} onClose={() => sendAnswer(false)}>
      <Text color="textSecondary">{request.message}</Text>
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive ? 'danger' : 'primary'}
        onPress={() => sendAnswer(true)}
      />
      <Button
        label={request.cancelLabel ?? t('common.cancel')}
        variant="text"
        onPress={() => sendAnswer(false)}
      />
    </Sheet>
  );
}
