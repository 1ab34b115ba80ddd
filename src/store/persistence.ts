import {
  createMigrate,
  createTransform,
  type MigrationManifest,
  type PersistConfig,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { getPersistedCache } from '@/api/persistedCache';
import type { Storage } from '@/services/storage/types';

import type { RootState } from './rootReducer';

/**
 * To rename or retype a stored field, increase STORE_VERSION and add a migration under the new
 * number. When a cached response changes incompatibly, the migration deletes `api`.
 */
const STORE_VERSION = 1;
const MIGRATIONS: MigrationManifest = {};

export function createPersistConfig(storage: Storage): PersistConfig<RootState> {
  return {
    key: 'store',
    version: STORE_VERSION,
    migrate: createMigrate(MIGRATIONS),
    storage: {
      getItem: async (key: string) => storage.get(key) ?? null,
      setItem: async (key: string, value: string) => storage.set(key, value),
      removeItem: async (key: string) => storage.remove(key),
    },
    blacklist: ['connection', 'push', 'tip'],
    transforms: [createTransform(getPersistedCache, null, { whitelist: ['api'] })],
    // A field that a later release adds to a slice keeps its initial value.
    stateReconciler: autoMergeLevel2,
    // The default timeout starts with an empty state, which would sign the user out.
    timeout: 0,
  };
}
