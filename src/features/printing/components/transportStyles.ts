import type { IconName } from '../../../components';
import type { TransportName } from '../../../services/printing';
import type { Tone } from '../../../theme';

export const TRANSPORT_STYLES: Record<TransportName, { icon: IconName; tone: Tone }> = {
  bt: { icon: 'bluetooth', tone: 'primary' },
  usb: { icon: 'git-network-outline', tone: 'accent' },
  wifi: { icon: 'wifi', tone: 'success' },
};
