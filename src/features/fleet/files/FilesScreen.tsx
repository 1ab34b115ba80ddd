import type { ReactElement } from 'react';

import { useGetFleetSummaryQuery } from '@/api';
import { Icon, LinkRow, Panel, Row, type RowProps, Screen, Section } from '@/components';
import { useTranslation } from '@/locales';

import { type FileSharing, useFileSharing } from './useFileSharing';
import { type FleetProps, FleetScope, openFleetPage } from '../common/FleetScope';

const RECENT_DAY_COUNT = 30;

interface FileRowProps extends FleetProps, RowProps {
  onShare: (sharing: FileSharing) => unknown;
}

function FileRow({ fleet, onShare, ...row }: FileRowProps): ReactElement {
  const sharing = useFileSharing(fleet);
  return (
    <Row
      {...row}
      trailing={<Icon name="export-variant" />}
      loading={sharing.isSharing}
      onPress={() => onShare(sharing)}
    />
  );
}

function Files({ fleet }: FleetProps): ReactElement {
  const { t } = useTranslation();
  const vehicleCount = useGetFleetSummaryQuery({ fleetId: fleet.id }).data?.vehicleCount;
  return (
    <Screen title={t('fleet.files.title')} subtitle={fleet.name}>
      <Section title={t('fleet.files.codes')} footer={t('fleet.files.printNote')}>
        <Panel>
          <FileRow
            fleet={fleet}
            icon="printer-outline"
            label={t('fleet.files.print')}
            description={t(vehicleCount === 0 ? 'fleet.files.noCodes' : 'fleet.files.printHint')}
            disabled={vehicleCount === 0}
            onShare={({ shareCodes }) => shareCodes()}
          />
        </Panel>
      </Section>
      <Section title={t('fleet.tab.vehicles')}>
        <Panel>
          <LinkRow
            icon="table-arrow-up"
            label={t('fleet.import.title')}
            description={t('fleet.files.importHint')}
            onPress={() => openFleetPage('import', fleet)}
          />
          <FileRow
            fleet={fleet}
            icon="table-arrow-down"
            label={t('fleet.files.vehicles')}
            description={t('fleet.files.vehiclesHint')}
            onShare={({ shareVehicles }) => shareVehicles()}
          />
        </Panel>
      </Section>
      <Section title={t('fleet.tab.alerts')} footer={t('fleet.files.csvNote')}>
        <Panel>
          <FileRow
            fleet={fleet}
            icon="calendar-month-outline"
            label={t('fleet.files.recentAlerts', { days: RECENT_DAY_COUNT })}
            onShare={({ shareAlerts }) => shareAlerts(RECENT_DAY_COUNT)}
          />
          <FileRow
            fleet={fleet}
            icon="history"
            label={t('fleet.files.allAlerts')}
            onShare={({ shareAlerts }) => shareAlerts()}
          />
        </Panel>
      </Section>
    </Screen>
  );
}

export function FilesScreen(): ReactElement {
  const { t } = useTranslation();
  return <FleetScope title={t('fleet.files.title')} component={Files} />;
}
