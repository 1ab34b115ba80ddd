// The server sends the same identifiers from server/kerbnote/push/messages.py.

export const ALERT_ACTIONS_CATEGORY_ID = 'alert';
export const SIREN_FILE_NAME = 'siren.wav';

/** Android keeps a channel's first sound and importance, so changing either needs a new ID. */
export const ANDROID_CHANNEL_IDS = { default: 'alerts-v1', siren: 'siren-v1' } as const;
