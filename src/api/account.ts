import { type Account, type Entitlements, useGetAccountQuery } from './generated';

/** Returns the signed-in account from the cache, which the signed-in layout keeps current. */
export function useAccount(): Account | undefined {
  return useGetAccountQuery(undefined, { refetchOnMountOrArgChange: false }).data;
}

/** Returns what the account's plan includes. Undefined only until the account first loads. */
export function useEntitlements(): Entitlements | undefined {
  return useAccount()?.entitlements;
}
