import type { ReactElement } from 'react';

import { type Account, useGetAccountQuery } from '@/api';
import { QueryState, Screen } from '@/components';

interface AccountLoaderProps {
  title: string;
  children(account: Account): ReactElement;
}

/** Shows the loading or error state until a form has the account for its initial values. */
export function AccountLoader({ title, children }: AccountLoaderProps): ReactElement {
  const query = useGetAccountQuery();
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
