import { File } from 'expo-file-system';
import * as MailComposer from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import * as Sms from 'expo-sms';
import { Platform, Share } from 'react-native';
import AppShare, { Social } from 'react-native-share';

import type { Sharing } from '../../services/documents';
import { waitForDuration } from '../wait';

const PRESENTATION_TIMEOUT_MS = 1500;

const WHATSAPP_APPS = [
  { packageName: 'com.whatsapp.w4b', social: Social.Whatsappbusiness },
  { packageName: 'com.whatsapp', social: Social.Whatsapp },
] as const;

/** Without this check `shareSingle` opens the Play Store and reports success. */
async function findInstalledWhatsApp() {
  for (const app of WHATSAPP_APPS) {
    if ((await AppShare.isPackageInstalled(app.packageName)).isInstalled) return app;
  }
  return null;
}

/** On iOS a share never settles when the user picks an app and then cancels, so only early errors count. */
async function waitForPresentation(share: Promise<unknown>): Promise<void> {
  await Promise.race([share, waitForDuration(PRESENTATION_TIMEOUT_MS)]);
}

export const sharing: Sharing = {
  shareFile: ({ uri, mimeType, fileName }) =>
    waitForPresentation(shareAsync(uri, { mimeType, dialogTitle: fileName })),

  shareText: (text) => waitForPresentation(Share.share({ message: text })),

  async sendFileByWhatsApp(mobileNumber, { file, text }) {
    // iOS cannot address a file to a number.
    const app = Platform.OS === 'android' ? await findInstalledWhatsApp() : null;
    if (!app) return false;
    // The native module reads whatsAppNumber, although the library's option type omits it.
    const options = {
      social: app.social,
      whatsAppNumber: `91${mobileNumber}`,
      url: file.uri,
      type: file.mimeType,
      message: text,
    };
    await AppShare.shareSingle(options);
    return true;
  },

  async sendFileBySms(mobileNumber, { file, text }) {
    if (!(await Sms.isAvailableAsync())) return false;
    const uri = Platform.OS === 'android' ? new File(file.uri).contentUri : file.uri;
    await Sms.sendSMSAsync(`+91${mobileNumber}`, text, {
      attachments: { uri, mimeType: file.mimeType, filename: file.fileName },
    });
    return true;
  },

  async sendFileByEmail(email, { file, subject, text }) {
    if (!(await MailComposer.isAvailableAsync())) return false;
    await MailComposer.composeAsync({
      recipients: email ? [email] : [],
      subject,
      body: text,
      attachments: [file.uri],
    });
    return true;
  },
};
