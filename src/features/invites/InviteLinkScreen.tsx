import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { EmptyCard, navigateBack, Screen } from '@/components';
import { useTranslation } from '@/locales';
import { selectIsSignedIn, useAppDispatch, useAppSelector } from '@/store';
import { inviteLinkOpened } from '@/store/pendingInvite';

/** The target of an invite link. It is outside both route groups, so it opens in any session. */
export function InviteLinkScreen(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { code } = useLocalSearchParams<{ code: string }>();

  useEffect(() => {
    if (isSignedIn) navigateBack();
    dispatch(inviteLinkOpened(code));
  }, [code, dispatch, isSignedIn]);

  if (isSignedIn) return null;
  return (
    <Screen title={t('invites.link.header')} back={false}>
      <EmptyCard
        icon="email-open"
        colour="green"
        title={t('invites.link.title')}
        message={t('invites.link.message')}
        action={{ label: t('common.continue'), onPress: () => router.dismissTo('/welcome') }}
      />
    </Screen>
  );
}
