import { normalizeMobileNumber } from '../../../domain';
import { useServices } from '../../../services';
import { attemptSharing } from '../services/sharing/attemptSharing';

/** Returns a function that opens WhatsApp with a message to `phone`, or else the system share sheet. */
export function useShareText() {
  const { feedback, links, sharing } = useServices();

  return function shareText({ message, phone }: { message: string; phone: string }): Promise<boolean> {
    return attemptSharing(feedback, async () => {
      const mobileNumber = normalizeMobileNumber(phone);
      const url = `whatsapp://send?phone=91${mobileNumber}&text=${encodeURIComponent(message)}`;
      const isOpened = mobileNumber !== null && (await links.openUrl(url));
      if (!isOpened) await sharing.shareText(message);
    });
  };
}
