import { object } from 'yup';
import { create } from 'zustand';

import { mobileRule } from '../../../../domain';

export interface Recipient {
  phone?: string;
  email?: string;
}

export interface Destination {
  channel: 'whatsApp' | 'sms' | 'email' | 'other';
  /** A 10-digit mobile number, an e-mail address, or '' when the user picks one in the other app. */
  address: string;
}

export interface DestinationRequest {
  recipient: Recipient;
  resolve(destination: Destination | null): void;
}

export const mobileFormSchema = object({ phone: mobileRule.required('validation.mobile') });

export const useDestinationStore = create<{ request: DestinationRequest | null }>(() => ({ request: null }));

/** Closes the open request, if there is one. */
export function answerDestinationRequest(destination: Destination | null): void {
  useDestinationStore.getState().request?.resolve(destination);
  useDestinationStore.setState({ request: null });
}

/** Asks the user in `ShareSheetHost`. Resolves with null when they dismiss it. */
export function requestDestination(recipient: Recipient): Promise<Destination | null> {
  answerDestinationRequest(null);
  return new Promise((resolve) => useDestinationStore.setState({ request: { recipient, resolve } }));
}
