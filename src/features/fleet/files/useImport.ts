import { useState } from 'react';

import { api, type Fleet, getErrorCode, getErrorMessage, type ImportReport } from '@/api';
import { haptics } from '@/components';
import { useTranslation } from '@/locales';
import { useServices } from '@/services';
import type { PickedFile } from '@/services/filePicker/types';

import { FILE_TIMEOUT_MS } from './useFileSharing';

const MAX_FILE_BYTES = 2 * 1024 * 1024;

interface Upload {
  fleetId: string;
  dryRun: boolean;
  content: Blob;
}

const { useUploadFleetVehiclesMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    // The generated endpoint would send its body as JSON.
    uploadFleetVehicles: build.mutation<ImportReport, Upload>({
      query({ content, ...params }) {
        const body = new FormData();
        body.append('file', content);
        const url = '/fleet/vehicles/import';
        return { url, method: 'POST', params, body, timeout: FILE_TIMEOUT_MS };
      },
      invalidatesTags: (_report, _error, { dryRun }) => (dryRun ? [] : ['fleet', 'vehicles']),
    }),
  }),
});

interface ImportState {
  file?: PickedFile;
  report?: ImportReport;
  isImported?: boolean;
  errorMessage?: string;
}

interface Import extends ImportState {
  isUploading: boolean;
  /** Opens the file picker and previews the chosen file. */
  chooseFile: () => Promise<void>;
  previewFile: (file: PickedFile) => Promise<void>;
  importFile: () => Promise<void>;
}

export function useImport(fleet: Fleet): Import {
  const { t } = useTranslation();
  const { filePicker } = useServices();
  const [state, setState] = useState<ImportState>({});
  const [upload, { isLoading }] = useUploadFleetVehiclesMutation();

  function uploadFile({ content }: PickedFile, dryRun: boolean): Promise<ImportReport> {
    return upload({ fleetId: fleet.id, dryRun, content }).unwrap();
  }

  async function previewFile(file: PickedFile): Promise<void> {
    if (file.content.size > MAX_FILE_BYTES) {
      return setState({ file, errorMessage: t('errors.import_too_large') });
    }
    setState({ file });
    try {
      setState({ file, report: await uploadFile(file, true) });
    } catch (error) {
      setState({ file, errorMessage: getErrorMessage(error) });
    }
  }

  async function chooseFile(): Promise<void> {
    try {
      const file = await filePicker.pickFile();
      if (file) await previewFile(file);
    } catch {
      setState({ errorMessage: t('fleet.import.unreadable') });
    }
  }

  async function importFile(): Promise<void> {
    const { file, report } = state;
    if (!file) return;
    try {
      setState({ file, report: await uploadFile(file, false), isImported: true });
      haptics.success();
    } catch (error) {
      haptics.error();
      // The fleet has changed since the preview.
      if (getErrorCode(error) === 'import_has_problems') await previewFile(file);
      else setState({ file, report, errorMessage: getErrorMessage(error) });
    }
  }

  return { ...state, isUploading: isLoading, chooseFile, previewFile, importFile };
}
