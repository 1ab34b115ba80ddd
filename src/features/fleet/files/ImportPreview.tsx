import type { ReactElement, ReactNode } from 'react';

import type { ImportReport, PreviewRow, RowProblem } from '@/api';
import { Badge, Banner, IconDisc, Panel, PanelSlice, Row, SectionTitle, Text } from '@/components';
import { VehicleDisc } from '@/features/vehicles';
import { useTranslation } from '@/locales';

const COUNT_ICONS = {
  createdCount: 'plus-circle-outline',
  updatedCount: 'pencil-outline',
  unchangedCount: 'check-circle-outline',
  inviteCount: 'email-outline',
} as const;

export function ImportCounts({ report }: { report: ImportReport }): ReactElement {
  const { t, format } = useTranslation();
  const names = Object.keys(COUNT_ICONS) as (keyof typeof COUNT_ICONS)[];
  return (
    <>
      {names
        .filter((name) => report[name] > 0)
        .map((name) => (
          <Row
            key={name}
            accessible
            icon={COUNT_ICONS[name]}
            label={t(`fleet.import.${name}`)}
            accessory={<Text variant="bodyBold">{format.number(report[name])}</Text>}
          />
        ))}
    </>
  );
}

interface PreviewHeaderProps {
  fileName: string;
  report: ImportReport;
}

export function PreviewHeader({ fileName, report }: PreviewHeaderProps): ReactElement {
  const { t, format } = useTranslation();
  const { rowCount, problems, changes, ignoredHeadings } = report;
  const badRowCount = new Set(problems.map(({ rowNumber }) => rowNumber)).size;
  const hasProblems = badRowCount > 0;
  return (
    <>
      <Panel>
        <Row
          accessible
          emphasis="bold"
          leading={<IconDisc icon="file-table-outline" />}
          label={fileName}
          description={t('fleet.import.rowCount', {
            count: rowCount,
            total: format.number(rowCount),
          })}
        />
        {!hasProblems && <ImportCounts report={report} />}
      </Panel>
      {hasProblems && (
        <Banner
          tone="error"
          title={t('fleet.import.badRows', {
            count: badRowCount,
            total: format.number(badRowCount),
          })}
          message={t('fleet.import.badRowsMessage')}
        />
      )}
      {!hasProblems && changes.length === 0 && (
        <Banner tone="success" message={t('fleet.import.noChanges')} />
      )}
      {ignoredHeadings.length > 0 && (
        <Banner
          message={t('fleet.import.ignored', {
            count: ignoredHeadings.length,
            headings: ignoredHeadings.join(', '),
          })}
        />
      )}
    </>
  );
}

interface PreviewItemProps {
  item: RowProblem | PreviewRow;
  isFirst: boolean;
  isLast: boolean;
}

export function PreviewItem({ item, isFirst, isLast }: PreviewItemProps): ReactElement {
  const { t } = useTranslation();
  const isProblem = 'cause' in item;
  return (
    <>
      {isFirst && (
        <SectionTitle
          title={t(isProblem ? 'fleet.import.problems' : 'fleet.import.changes')}
          isFirst
        />
      )}
      <PanelSlice isFirst={isFirst} isLast={isLast}>
        {isProblem ? (
          <Row
            accessible
            emphasis="medium"
            leading={<IconDisc icon="alert-circle-outline" color="error" size={40} />}
            label={t('fleet.import.row', { number: item.rowNumber })}
            description={t(`fleet.import.cause.${item.cause}`, {
              value: item.value,
              otherRow: item.otherRowNumber ?? '',
            })}
          />
        ) : (
          <Row
            accessible
            emphasis="medium"
            leading={<VehicleDisc colour={item.colour} />}
            label={item.nickname}
            description={[item.plate, item.driverEmail].filter(Boolean).join(' · ') || undefined}
            accessory={
              <Badge
                tone={item.action === 'create' ? 'success' : 'neutral'}
                label={t(item.action === 'create' ? 'fleet.import.new' : 'fleet.import.update')}
              />
            }
          />
        )}
      </PanelSlice>
    </>
  );
}

/** The server lists only the first changes of a long file. */
export function PreviewFooter({ report }: { report: ImportReport }): ReactNode {
  const { t, format } = useTranslation();
  const unlistedCount = report.createdCount + report.updatedCount - report.changes.length;
  if (report.problems.length > 0 || unlistedCount === 0) return null;
  return (
    <Text variant="secondary" align="center">
      {t('fleet.import.unlisted', { total: format.number(unlistedCount) })}
    </Text>
  );
}
