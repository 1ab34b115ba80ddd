import { useCallback, useState } from 'react';

import { useBackHandler } from '@/components';

const NO_IDS: ReadonlySet<string> = new Set();

export interface Selection {
  isActive: boolean;
  ids: ReadonlySet<string>;
  /** Starts selecting if need be, and adds `ids`. */
  add: (ids: string[]) => void;
  /** Starts selecting if need be. */
  toggle: (id: string) => void;
  end: () => void;
}

/** The vehicles that are ticked for a bulk action. Android's Back button ends the selection. */
export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const isActive = ids !== undefined;

  useBackHandler(isActive, () => setIds(undefined));

  const toggle = useCallback((id: string) => {
    setIds((current) => {
      const next = new Set(current);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  return {
    isActive,
    ids: ids ?? NO_IDS,
    add: (addedIds) => setIds((current = NO_IDS) => new Set([...current, ...addedIds])),
    toggle,
    end: () => setIds(undefined),
  };
}
