import { useEffect, useRef } from 'react';

import { useServices } from '@/services';
import { useIsOnline } from '@/store';

import { useReceiptVerification } from './useReceiptVerification';

/** Sends the store's purchases to the server at launch and whenever the store reports a change. */
export function usePurchaseSync(): void {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const verifyReceipts = useReceiptVerification();
  const isSynced = useRef(false);

  useEffect(() => {
    async function syncPurchases(): Promise<void> {
      const { error } = await verifyReceipts(await billing.getReceipts());
      isSynced.current = error === undefined;
    }
    if (isOnline && !isSynced.current) void syncPurchases();
    return billing.addPurchaseListener(syncPurchases);
  }, [billing, isOnline, verifyReceipts]);
}
