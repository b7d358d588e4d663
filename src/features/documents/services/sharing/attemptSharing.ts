import { i18n } from '../../../../i18n';
import type { Feedback } from '../../../../services/feedback';

/** Runs `share`. When it throws, shows a toast and resolves with false. */
export async function attemptSharing(feedback: Feedback, share: () => Promise<void>): Promise<boolean> {
  try {
    await share();
    return true;
  } catch {
    feedback.showToast(i18n.t('documents.share.failed'));
    return false;
  }
}
