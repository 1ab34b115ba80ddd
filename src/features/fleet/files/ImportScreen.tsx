import type { ReactElement } from 'react';

import type { ImportReport, PreviewRow, RowProblem } from '@/api';
import {
  Banner,
  Button,
  ListScreen,
  navigateBack,
  Panel,
  Screen,
  StatusMessage,
} from '@/components';
import { useTranslation } from '@/locales';

import { ImportGuide } from './ImportGuide';
import { ImportCounts, PreviewFooter, PreviewHeader, PreviewItem } from './ImportPreview';
import { useFileSharing } from './useFileSharing';
import { useImport } from './useImport';
import { type FleetProps, FleetScope } from '../common/FleetScope';

function ImportResult({ fleet, report }: FleetProps & { report: ImportReport }): ReactElement {
  const { t } = useTranslation();
  const { shareCodes, isSharing } = useFileSharing(fleet);
  return (
    <Screen
      title={t('fleet.import.title')}
      footer={
        <>
          <Button
            label={t('fleet.files.print')}
            icon="printer-outline"
            loading={isSharing}
            onPress={() => shareCodes()}
          />
          <Button label={t('common.done')} variant="secondary" onPress={navigateBack} />
        </>
      }
    >
      <StatusMessage
        icon="check"
        iconColor="success"
        title={t('fleet.import.done.title')}
        message={t('fleet.import.done.message')}
      />
      <Panel>
        <ImportCounts report={report} />
      </Panel>
    </Screen>
  );
}

function VehicleImport({ fleet }: FleetProps): ReactElement {
  const { t } = useTranslation();
  const {
    file,
    report,
    isImported,
    errorMessage,
    isUploading,
    chooseFile,
    previewFile,
    importFile,
  } = useImport(fleet);
  if (report && isImported) return <ImportResult fleet={fleet} report={report} />;

  const canImport = report?.problems.length === 0 && report.changes.length > 0;
  const footer = (
    <>
      {errorMessage && <Banner tone="error" title={file?.name} message={errorMessage} />}
      {canImport && (
        <Button label={t('fleet.import.confirm')} loading={isUploading} onPress={importFile} />
      )}
      <Button
        label={t(report ? 'fleet.import.chooseAgain' : 'fleet.import.choose')}
        variant={canImport ? 'secondary' : 'primary'}
        loading={isUploading && !canImport}
        disabled={isUploading}
        onPress={chooseFile}
      />
    </>
  );
  if (!file || !report) {
    return (
      <Screen title={t('fleet.import.title')} footer={footer}>
        <ImportGuide fleet={fleet} />
      </Screen>
    );
  }

  const items = report.problems.length > 0 ? report.problems : report.changes;
  return (
    <ListScreen<RowProblem | PreviewRow>
      title={t('fleet.import.title')}
      footer={footer}
      query={{ data: report, refetch: () => previewFile(file) }}
      data={items}
      renderItem={({ item, index }) => (
        <PreviewItem item={item} isFirst={index === 0} isLast={index === items.length - 1} />
      )}
      listHeader={<PreviewHeader fileName={file.name} report={report} />}
      listFooter={<PreviewFooter report={report} />}
      empty={null}
    />
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  return <FleetScope title={t('fleet.import.title')} component={VehicleImport} />;
}
