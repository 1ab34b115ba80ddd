import { useRef, useState } from 'react';

import { getErrorMessage } from '@/api';
import { useTranslation } from '@/locales';

import type { QueryResult } from './QueryState';
import { showToast } from './toast';

type Change<Data> = (data: Data) => Data;

interface OptimisticData<Data> {
  query: QueryResult<Data>;
  /** Shows `change` at once. If `sendRequest` rejects, it is undone and a toast gives the cause. */
  saveChange: (change: Change<Data>, sendRequest: () => Promise<unknown>) => void;
}

/**
 * For settings that save on each tap. Requests go out in order, and changes stay outside the cache,
 * where the refetch after one request would overwrite the changes still waiting behind it.
 */
export function useOptimisticData<Data>(query: QueryResult<Data>): OptimisticData<Data> {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<Change<Data>[]>([]);
  const queue = useRef<Promise<unknown>>(Promise.resolve());

  function saveChange(change: Change<Data>, sendRequest: () => Promise<unknown>): void {
    setChanges((current) => [...current, change]);
    queue.current = queue.current
      .then(sendRequest)
      .then(query.refetch, (error) =>
        showToast(`${t('common.notSaved')} ${getErrorMessage(error)}`, 'error'),
      )
      // refetch throws once the screen has closed.
      .catch(() => {})
      .then(() => setChanges((current) => current.slice(1)));
  }

  const data = query.data && changes.reduce((result: Data, change) => change(result), query.data);
  return { query: { ...query, data }, saveChange };
}
