import { type QuickReply, useEntitlements, useListQuickRepliesQuery } from '@/api';

/** Returns the user's own quick replies, or none if the plan does not include them. */
export function useCustomReplies(): QuickReply[] {
  const isIncluded = useEntitlements()?.customReplies;
  return useListQuickRepliesQuery(undefined, { skip: !isIncluded }).currentData?.items ?? [];
}
