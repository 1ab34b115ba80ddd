/** The custom data of a push. An alert has `alertId`; any other notice may have `route`. */
export interface PushData {
  userId?: string;
  alertId?: string;
  route?: string;
}

export type PushAction = 'acknowledge' | 'onMyWay';

/** The user's tap on a notification or, with `action`, on one of its buttons. */
export interface PushResponse {
  data: PushData;
  action?: PushAction;
  opensApp: boolean;
}

export interface PushHandlers {
  /** Decides whether a push that arrives in the foreground is shown. */
  shouldPresent(data: PushData): Promise<boolean>;
  /** Called once per response, also for the one that launched the app. */
  handleResponse(response: PushResponse): Promise<void>;
  /** Called when an incoming push gives the app time to run, in the background too. */
  handleMessage(): Promise<void>;
}

/** The system setting that can silence the siren. */
export type SirenRestriction = 'soundOff' | 'criticalAlertsOff' | 'silentMode' | 'doNotDisturb';

export interface PushPermission {
  /** `requestable` means that the system will still show its permission dialog. */
  status: 'granted' | 'requestable' | 'denied';
  allowsCriticalAlerts: boolean;
  /** Android only: the channel of every push without the siren is switched off. */
  isDefaultChannelBlocked: boolean;
  sirenRestriction: SirenRestriction | null;
}

export interface PushRegistration {
  deviceId: string;
  platform: 'ios' | 'android';
  pushToken: string;
}

/** The texts that the system shows for the app's buttons and channels. */
export type PushLabels = Record<PushAction | 'defaultChannel' | 'sirenChannel', string>;

export interface LocalNotification {
  title: string;
  body: string;
  data: PushData;
}

export interface PushGateway {
  setHandlers(handlers: PushHandlers): void;
  /** Creates or renames the channels and the action buttons. */
  configure(labels: PushLabels): Promise<void>;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Gets a token from the push service. The caller sends the result to the server. */
  register(deviceId: string): Promise<PushRegistration>;
  /** Invalidates the token and removes the app's notifications and badge. */
  unregister(): Promise<void>;
  /** Calls `listener` when the push service replaces the token. Returns the unsubscriber. */
  subscribeToTokenChanges(listener: () => void): () => void;
  presentNotification(notification: LocalNotification): Promise<void>;
  dismissAlertNotifications(alertIds: string[]): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Opens the app's notification settings or, on Android, those of one channel. */
  openSettings(page: 'notifications' | 'default' | 'siren'): Promise<void>;
}
