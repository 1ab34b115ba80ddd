import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import type { Services } from '@/services';
import { createStore } from '@/store/createStore';

import { App } from './App';

export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  const store = createStore(services);
  const routes = require.context('./app');
  registerRootComponent(() => <App context={routes} services={services} store={store} />);
}
