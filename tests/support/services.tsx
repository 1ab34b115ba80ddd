import { TextInput, View } from 'react-native';

import type { Services } from '@/services';
import type { PickedFile } from '@/services/filePicker/types';

import { createFakeCamera } from './camera';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createMemoryPushGateway } from '../../dev/push/memoryPushGateway';

function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    items,
    get: (key: string) => items.get(key),
    set: (key: string, value: string) => void items.set(key, value),
    remove: (key: string) => void items.delete(key),
  };
}

function createMemoryKeychain() {
  const storage = createMemoryStorage();
  return {
    items: storage.items,
    get: jest.fn(async (key: string) => storage.get(key) ?? null),
    set: jest.fn(async (key: string, value: string) => storage.set(key, value)),
    remove: jest.fn(async (key: string) => storage.remove(key)),
  };
}

function createFakeNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
  };
}

export function createTestServices(apiUrl: string) {
  return {
    apiUrl,
    billing: createFakeBilling(),
    brightness: { maximise: jest.fn(async () => {}), restore: jest.fn(async () => {}) },
    camera: createFakeCamera(),
    fileCache: { clear: jest.fn() },
    filePicker: { pickFile: jest.fn(async (): Promise<PickedFile | null> => null) },
    // Tests read the document from this element's `html` prop.
    HtmlViewer: (props) => <View accessible {...props} />,
    keychain: createMemoryKeychain(),
    network: createFakeNetwork(),
    printer: {
      print: jest.fn(async (_html: string) => {}),
      share: jest.fn(async (_html: string, _fileName: string) => {}),
      shareFile: jest.fn(async (_content, _fileName: string, _mimeType: string) => {}),
    },
    push: createMemoryPushGateway(),
    storage: createMemoryStorage(),
    timePicker: {
      presentation: 'inline',
      Wheel: ({ label, value, onChange }) => (
        <TextInput aria-label={label} value={value} onChangeText={onChange} />
      ),
    } as Services['timePicker'],
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
