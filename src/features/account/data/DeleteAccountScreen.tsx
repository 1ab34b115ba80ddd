import { type ReactElement, useState } from 'react';

import {
  getErrorMessage,
  useDeleteAccountMutation,
  useGetBillingStatusQuery,
  useGetDeletionImpactQuery,
} from '@/api';
import { Banner, Button, ConfirmDialog, Panel, QueryState, Screen, showToast } from '@/components';
import { useTranslation } from '@/locales';
import { useServices } from '@/services';
import { signOut, useAppDispatch } from '@/store';

import { DeletionConsequences } from './DeletionConsequences';
import { ExportRow } from './ExportRow';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const impactQuery = useGetDeletionImpactQuery();
  const billingQuery = useGetBillingStatusQuery();
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasOpenedStore, setHasOpenedStore] = useState(false);

  const query = {
    data: billingQuery.data && impactQuery.data,
    error: impactQuery.error ?? billingQuery.error,
    isFetching: impactQuery.isFetching || billingQuery.isFetching,
    refetch: () => Promise.all([impactQuery.refetch(), billingQuery.refetch()]),
  };
  const subscription = billingQuery.data?.subscription;
  const renewingProvider = subscription?.renewalTier ? subscription.billingProvider : undefined;
  // Only the customer can cancel an App Store subscription.
  const isAppStoreRenewing = renewingProvider === 'app_store';

  async function openSubscriptionManagement(): Promise<void> {
    await billing.openSubscriptionManagement('app_store');
    setHasOpenedStore(true);
  }

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteAccount();
    setIsConfirming(false);
    if (error) return showToast(getErrorMessage(error), 'error');
    await dispatch(signOut());
    showToast(t('account.deletion.done'), 'success');
  }

  const footer =
    isAppStoreRenewing && !hasOpenedStore ? (
      <Button label={t('account.deletion.openAppStore')} onPress={openSubscriptionManagement} />
    ) : (
      <Button
        label={t('account.deletion.action')}
        variant="destructive"
        onPress={() => setIsConfirming(true)}
      />
    );

  return (
    <Screen title={t('account.deletion.title')} footer={query.data && footer}>
      <QueryState query={query}>
        {(impact) => (
          <>
            {isAppStoreRenewing && (
              <Banner
                tone="warning"
                title={t('account.deletion.appStoreTitle')}
                message={t('account.deletion.appStore')}
              />
            )}
            {renewingProvider === 'google_play' && (
              <Banner message={t('account.deletion.googlePlay')} />
            )}
            <DeletionConsequences impact={impact} />
            <Panel>
              <ExportRow />
            </Panel>
          </>
        )}
      </QueryState>
      <ConfirmDialog
        visible={isConfirming}
        destructive
        icon="trash-can-outline"
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage')}
        confirmLabel={t('account.deletion.confirmAction')}
        loading={isLoading}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
