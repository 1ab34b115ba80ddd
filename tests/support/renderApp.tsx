import { act, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';

import { App } from '@/App';
import { startSession } from '@/store';
import { createStore } from '@/store/createStore';

import { server } from './server';
import { createTestServices, type TestServices } from './services';
import type { DevAccount } from '../../dev/tools/devClient';

interface RenderOptions {
  /** The account that is signed in. */
  account?: DevAccount;
  path?: string;
  services?: TestServices;
}

const routes = getMockContext('src/app');
// With a cold Babel cache, loading a route during a test would use up that test's timeout.
routes.keys().forEach((routePath) => routes(routePath));

let closeApp = async () => {};

afterEach(() => closeApp());

/** Renders the real routes and store against the dev server. */
export async function renderApp({
  account,
  path = '/',
  services = createTestServices(server.url),
}: RenderOptions = {}) {
  await closeApp();
  const store = createStore(services);
  await store.rehydration;
  if (account) await store.dispatch(startSession(account));

  const { unmount } = render(
    <App context={routes} location={path} services={services} store={store} />,
  );
  closeApp = async () => {
    closeApp = async () => {};
    unmount();
    await store.close();
  };
  await screen.findAllByText(/./, { includeHiddenElements: true });

  return {
    services,
    store,
    goOffline: () => act(async () => services.network.setOnline(false)),
    goOnline: () => act(async () => services.network.setOnline(true)),
    close: closeApp,
    /** Closes the app and opens it again with the same storage, keychain and connection. */
    restart: (nextPath = '/') => renderApp({ path: nextPath, services }),
  };
}
