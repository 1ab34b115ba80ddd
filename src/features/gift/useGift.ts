import { type Gift, useEntitlements, useGetGiftQuery } from '@/api';
import type { QueryResult } from '@/components';

export function useGift(): { query: QueryResult<Gift>; isLocked: boolean } {
  const isLocked = useEntitlements()?.scentGift === false;
  return { query: useGetGiftQuery(undefined, { skip: isLocked }), isLocked };
}
