import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts';
import { Platform } from 'react-native';

import type { Contacts } from '../services/contacts';

export const contacts: Contacts = {
  async pickContact() {
    // The iOS picker runs outside the app and needs no permission.
    if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) return { status: 'denied' };

    const contact = await presentContactPickerAsync();
    if (!contact) return { status: 'cancelled' };
    return {
      status: 'picked',
      name: contact.name || [contact.firstName, contact.lastName].filter(Boolean).join(' '),
      phones: (contact.phoneNumbers ?? []).flatMap((phone) => phone.number ?? []),
      email: contact.emails?.[0]?.email ?? '',
    };
  },
};
