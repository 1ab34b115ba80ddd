import { useCallback } from 'react';

import { api, type BillingStatus } from '@/api';
import { useServices } from '@/services';
import type { StoreReceipt } from '@/services/billing/types';
import { useAppDispatch } from '@/store';

api.enhanceEndpoints({
  endpoints: { verifyReceipt: { invalidatesTags: ['billing', 'account', 'vehicles'] } },
});

export interface Verification {
  /** The server's answer to the last receipt that it accepted. */
  status?: BillingStatus;
  error?: unknown;
}

/** A purchase is finished only once the server has it, so an interrupted one is listed again. */
export function useReceiptVerification(): (receipts: StoreReceipt[]) => Promise<Verification> {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  return useCallback(
    async (receipts) => {
      const verification: Verification = {};
      for (const receipt of receipts) {
        const { data, error } = await dispatch(
          api.endpoints.verifyReceipt.initiate({ receiptVerification: receipt }, { track: false }),
        );
        if (data) {
          verification.status = data;
          await billing.finishPurchase(receipt);
        } else {
          verification.error = error;
        }
      }
      return verification;
    },
    [billing, dispatch],
  );
}
