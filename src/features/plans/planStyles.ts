import type { Tier } from '@/api';
import type { IconName } from '@/components';
import { type Gradient, gradients } from '@/theme';

export const PLAN_STYLES: Record<Tier, { icon: IconName; gradient: Gradient }> = {
  free: { icon: 'car-side', gradient: gradients.grey },
  premium: { icon: 'star', gradient: gradients.orange },
  ultimate: { icon: 'crown', gradient: gradients.purple },
  business: { icon: 'truck', gradient: gradients.teal },
};
