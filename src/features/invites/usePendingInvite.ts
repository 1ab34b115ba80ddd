import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/store';
import { pendingInviteShown, selectPendingInviteCode } from '@/store/pendingInvite';

/** Opens the invite screen with the code from a link, once someone is signed in. */
export function usePendingInvite(): void {
  const dispatch = useAppDispatch();
  const code = useAppSelector(selectPendingInviteCode);
  useEffect(() => {
    if (!code) return;
    dispatch(pendingInviteShown());
    router.navigate({ pathname: '/invite', params: { code } });
  }, [code, dispatch]);
}
