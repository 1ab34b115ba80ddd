import type { FetchArgs } from '@reduxjs/toolkit/query';
import { format } from 'date-fns/format';

import { api, type Fleet, getErrorMessage } from '@/api';
import { showToast } from '@/components';
import type { Services } from '@/services';

/** Drawing thousands of codes, or exporting years of alerts, outlasts the default timeout. */
export const FILE_TIMEOUT_MS = 180_000;

const MIME_TYPES = { csv: 'text/csv', pdf: 'application/pdf' };

interface Download {
  request: Pick<FetchArgs, 'url' | 'method' | 'params' | 'body'>;
  baseName: string;
  extension: keyof typeof MIME_TYPES;
}

// Bytes, because decoding a CSV file as text would drop the byte-order mark that Excel needs.
async function readBytes(response: Response): Promise<unknown> {
  return response.ok ? new Uint8Array(await response.arrayBuffer()) : response.json();
}

const { useShareFleetFileMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    // The file goes straight to the share sheet, so that it never enters the store.
    shareFleetFile: build.mutation<null, Download>({
      async queryFn({ request, baseName, extension }, { extra }, _options, sendRequest) {
        const { data, error } = await sendRequest({
          ...request,
          timeout: FILE_TIMEOUT_MS,
          responseHandler: readBytes,
        });
        if (error) return { error };
        const fileName = `kerbnote-${baseName}-${format(new Date(), 'yyyy-MM-dd')}.${extension}`;
        const { printer } = extra as Services;
        await printer.shareFile(data as Uint8Array<ArrayBuffer>, fileName, MIME_TYPES[extension]);
        return { data: null };
      },
    }),
  }),
});

export interface FileSharing {
  isSharing: boolean;
  /** Without `vehicleIds`, the codes of every vehicle. */
  shareCodes: (vehicleIds?: string[]) => Promise<void>;
  shareVehicles: () => Promise<void>;
  /** Without `dayCount`, every alert. */
  shareAlerts: (dayCount?: number) => Promise<void>;
}

/** Downloads one of the fleet's files and opens the share sheet, which also prints. */
export function useFileSharing({ id: fleetId }: Fleet): FileSharing {
  const [shareFile, { isLoading }] = useShareFleetFileMutation();

  async function share(download: Download): Promise<void> {
    const { error } = await shareFile(download);
    if (error) showToast(getErrorMessage(error), 'error');
  }

  return {
    isSharing: isLoading,
    shareCodes: (vehicleIds) =>
      share({
        request: { url: '/fleet/codes', method: 'POST', params: { fleetId }, body: { vehicleIds } },
        baseName: 'codes',
        extension: 'pdf',
      }),
    shareVehicles: () =>
      share({
        request: { url: '/fleet/vehicles/export', params: { fleetId } },
        baseName: 'vehicles',
        extension: 'csv',
      }),
    shareAlerts: (dayCount) =>
      share({
        request: { url: '/fleet/alerts/export', params: { fleetId, dayCount } },
        baseName: 'alerts',
        extension: 'csv',
      }),
  };
}
