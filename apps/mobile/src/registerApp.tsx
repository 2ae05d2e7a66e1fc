import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import type { Services } from './services/services';
import { createStore } from './store/createStore';
import { loadStore } from './store/persistence/loadStore';
import { refreshInBackground } from './store/thunks/widget';

/** Starts the app with `services`. Both entry points end here. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const store = createStore(services);
  void store.dispatch(loadStore());
  services.widget?.registerRefresh(() => store.dispatch(refreshInBackground()));
  registerRootComponent(() => <App services={services} store={store} />);
}
