import type { Network } from '@/services/network/types';

const EVENT_NAMES = ['online', 'offline'];

export const previewNetwork: Network = {
  subscribe(listener) {
    const reportState = (): void => listener(navigator.onLine);
    reportState();
    EVENT_NAMES.forEach((name) => window.addEventListener(name, reportState));
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, reportState));
  },
};
