import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { Provider } from 'react-redux';

import { type Services, ServicesContext } from '@/services';
import type { AppStore } from '@/store/createStore';

type AppProps = ComponentProps<typeof ExpoRoot> & { services: Services; store: AppStore };

export function App({ services, store, ...routerProps }: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ExpoRoot {...routerProps} />
      </Provider>
    </ServicesContext>
  );
}
