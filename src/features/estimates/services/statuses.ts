import type { EstimateStatus } from '../../../database';
import type { Tone } from '../../../theme';

export const ESTIMATE_STATUSES: EstimateStatus[] = ['open', 'converted', 'expired', 'cancelled'];

export const STATUS_TONES: Record<EstimateStatus, Tone> = {
  open: 'primary',
  converted: 'success',
  expired: 'warning',
  cancelled: 'neutral',
};
