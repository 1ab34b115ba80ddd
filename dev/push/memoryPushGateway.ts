import type {
  LocalNotification,
  PushGateway,
  PushHandlers,
  PushPermission,
} from '@/services/push/types';

/** What the operating system would hold. Tests and screenshot scenes read and change it. */
export interface PushSystemState {
  permission: PushPermission;
  /** The user's answer to the system's permission dialog. */
  permissionAnswer: PushPermission['status'];
  handlers?: PushHandlers;
  pushToken: string | null;
  badgeCount: number;
  notifications: LocalNotification[];
  openedSettingsPages: string[];
}

export interface MemoryPushGateway extends PushGateway {
  system: PushSystemState;
  replaceToken(): void;
}

/** A push gateway for the browser preview and the tests, where there is no push service. */
export function createMemoryPushGateway(
  permission: Partial<PushPermission> = {},
): MemoryPushGateway {
  const tokenListeners = new Set<() => void>();
  let tokenVersion = 1;
  const system: PushSystemState = {
    permission: {
      status: 'granted',
      allowsCriticalAlerts: false,
      isDefaultChannelBlocked: false,
      sirenRestriction: null,
      ...permission,
    },
    permissionAnswer: 'granted',
    pushToken: null,
    badgeCount: 0,
    notifications: [],
    openedSettingsPages: [],
  };

  return {
    system,
    replaceToken() {
      tokenVersion += 1;
      tokenListeners.forEach((listener) => listener());
    },

    setHandlers: (handlers) => void (system.handlers = handlers),
    configure: async () => {},
    getPermission: async () => system.permission,
    async requestPermission() {
      system.permission = { ...system.permission, status: system.permissionAnswer };
      return system.permission;
    },
    async register(deviceId) {
      system.pushToken = `${deviceId}-${tokenVersion}`;
      return { deviceId, platform: 'android', pushToken: system.pushToken };
    },
    async unregister() {
      Object.assign(system, { pushToken: null, badgeCount: 0, notifications: [] });
    },
    subscribeToTokenChanges(listener) {
      tokenListeners.add(listener);
      return () => void tokenListeners.delete(listener);
    },
    presentNotification: async (notification) => void system.notifications.push(notification),
    async dismissAlertNotifications(alertIds) {
      system.notifications = system.notifications.filter(
        ({ data }) => !alertIds.includes(data.alertId ?? ''),
      );
    },
    setBadgeCount: async (count) => void (system.badgeCount = count),
    openSettings: async (page) => void system.openedSettingsPages.push(page),
  };
}
