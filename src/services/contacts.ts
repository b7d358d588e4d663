export type ContactPickResult =
  | { status: 'picked'; name: string; phones: string[]; email: string }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface Contacts {
  pickContact(): Promise<ContactPickResult>;
}
