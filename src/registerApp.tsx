import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { routes } from './routes';
import type { Services } from './services';
import { RuntimeContext } from './stores/hooks';
import { createRuntime } from './stores/runtime';

/** Registers the app on `services`. Every entry point calls this once, at module scope. */
export function registerApp(services: Services): void {
  const runtime = createRuntime(services);
  void preventAutoHideAsync();
  registerRootComponent(function App() {
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routes} />
      </RuntimeContext>
    );
  });
}
