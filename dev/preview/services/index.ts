import type { Services } from '@/services';

import { previewCamera } from './camera';
import { previewFilePicker } from './filePicker';
import { PreviewHtmlViewer } from './htmlViewer';
import { previewNetwork } from './network';
import { previewPrinter } from './printer';
import { previewKeychain, previewStorage } from './storage';
import { previewTimePicker } from './timePicker';
import { createFakeBilling } from '../../fakeBilling';
import { createMemoryPushGateway } from '../../push/memoryPushGateway';

export function createPreviewServices(): Services {
  return {
    // The screenshot script reuses one build with a different server on each run.
    apiUrl: localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '',
    billing: createFakeBilling(
      localStorage.getItem('billingOutcome') ?? process.env.EXPO_PUBLIC_BILLING_OUTCOME,
    ),
    brightness: { maximise: async () => {}, restore: async () => {} },
    camera: previewCamera,
    fileCache: { clear: () => {} },
    filePicker: previewFilePicker,
    HtmlViewer: PreviewHtmlViewer,
    keychain: previewKeychain,
    network: previewNetwork,
    printer: previewPrinter,
    push: createMemoryPushGateway(JSON.parse(localStorage.getItem('pushPermission') ?? '{}')),
    storage: previewStorage,
    timePicker: previewTimePicker,
  };
}
