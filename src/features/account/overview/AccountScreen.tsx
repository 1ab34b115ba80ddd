import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useGetAccountQuery } from '@/api';
import { Banner, QueryState, Screen, SkeletonCard, Text } from '@/components';
import { useTranslation } from '@/locales';

import { FeatureSections } from './FeatureSections';
import { PROFILE_CARD_HEIGHT, ProfileCard } from './ProfileCard';
import { SettingsSections } from './SettingsSections';
import { SignOutButton } from './SignOutButton';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetAccountQuery();

  return (
    <Screen title={t('account.title')} onRefresh={query.refetch}>
      <QueryState query={query} skeleton={<SkeletonCard height={PROFILE_CARD_HEIGHT} />}>
        {(account) => (
          <>
            <ProfileCard account={account} />
            {!account.emailConfirmed && (
              <Banner
                icon="email-alert-outline"
                message={t('account.email.unconfirmed')}
                action={{
                  label: t('account.email.confirm'),
                  onPress: () => router.push('/account/confirm-email'),
                }}
              />
            )}
          </>
        )}
      </QueryState>
      <FeatureSections />
      <SettingsSections />
      <SignOutButton />
      <Text variant="secondary" align="center">
        Kerbnote {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}
