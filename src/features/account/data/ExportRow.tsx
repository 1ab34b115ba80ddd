import type { ReactElement } from 'react';

import { getErrorMessage, useExportAccountMutation } from '@/api';
import { Row, showToast } from '@/components';
import { useTranslation } from '@/locales';
import { useServices } from '@/services';

export function ExportRow(): ReactElement {
  const { t, format } = useTranslation();
  const { printer } = useServices();
  const [exportAccount, { isLoading, reset }] = useExportAccountMutation();

  async function shareExport(): Promise<void> {
    try {
      const data = await exportAccount().unwrap();
      reset();
      if (data.omittedAlertCount > 0) {
        const limit = format.number(data.alerts.length);
        showToast(t('account.export.truncated', { limit }), 'info');
      }
      const fileName = `kerbnote-${data.exportedAt.slice(0, 10)}.json`;
      await printer.shareFile(JSON.stringify(data, null, 2), fileName, 'application/json');
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <Row
      icon="tray-arrow-down"
      label={t('account.export.action')}
      loading={isLoading}
      onPress={shareExport}
    />
  );
}
