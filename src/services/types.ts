import type { Billing } from './billing/types';
import type { Brightness } from './brightness/types';
import type { Camera } from './camera/types';
import type { FileCache } from './fileCache/types';
import type { FilePicker } from './filePicker/types';
import type { HtmlViewer } from './htmlViewer/types';
import type { Keychain } from './keychain/types';
import type { Network } from './network/types';
import type { Printer } from './printer/types';
import type { PushGateway } from './push/types';
import type { Storage } from './storage/types';
import type { TimePicker } from './timePicker/types';

/** What an entry point hands to `registerApp`. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  billing: Billing;
  brightness: Brightness;
  camera: Camera;
  fileCache: FileCache;
  filePicker: FilePicker;
  HtmlViewer: HtmlViewer;
  keychain: Keychain;
  network: Network;
  printer: Printer;
  push: PushGateway;
  storage: Storage;
  timePicker: TimePicker;
}
