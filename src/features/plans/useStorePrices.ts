import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/services';
import type { StorePlan } from '@/services/billing/types';
import { useIsOnline } from '@/store';

interface StorePrices {
  /** Undefined while loading, and empty when the store is unavailable. */
  storePlans: StorePlan[] | undefined;
  reloadPrices: () => Promise<void>;
}

export function useStorePrices(): StorePrices {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [storePlans, setStorePlans] = useState<StorePlan[]>();
  const reloadPrices = useCallback(() => billing.getPlans().then(setStorePlans), [billing]);
  useEffect(() => void reloadPrices(), [isOnline, reloadPrices]);
  return { storePlans, reloadPrices };
}
