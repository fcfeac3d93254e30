import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import type { Services } from '../../utils/services/services';
import { reconcileFiles } from '../../utils/store/fileActions';
import { createRuntime, type Runtime } from '../../utils/store/runtime';
import { watchDeviceOutputs } from '../../utils/store/watchDeviceOutputs';
import { watchToday } from '../../utils/store/watchToday';
import { fontAssets } from '../../utils/theme/fonts';
import { RecoveryScreen } from './RecoveryScreen';
import { RuntimeContext } from './useRuntime';

type Startup = { status: 'loading' | 'failed' } | { status: 'ready'; runtime: Runtime };

async function startRuntime(services: Services): Promise<Runtime> {
  const runtime = await createRuntime(services);
  await reconcileFiles(runtime);
  return runtime;
}

interface RuntimeProviderProps {
  services: Services;
  children: ReactNode;
}

/** Keeps the splash screen up until the fonts and the stored records are loaded. */
export function RuntimeProvider({ services, children }: RuntimeProviderProps) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const isLoading = startup.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (startup.status !== 'loading') return;
    startRuntime(services).then(
      (runtime) => setStartup({ status: 'ready', runtime }),
      (error: unknown) => {
        services.logError(error);
        setStartup({ status: 'failed' });
      },
    );
  }, [services, startup]);

  useEffect(() => {
    if (startup.status !== 'ready') return undefined;
    // In this order, so that `today` is current when the outputs are applied on return to the app.
    const stopWatchers = [watchToday(startup.runtime), watchDeviceOutputs(startup.runtime)];
    return () => stopWatchers.forEach((stopWatcher) => stopWatcher());
  }, [startup]);

  useEffect(() => {
    if (!isLoading) services.hideSplashScreen();
  }, [isLoading, services]);

  if (isLoading) return null;
  if (startup.status !== 'ready') {
    return <RecoveryScreen cause="database" onRetry={() => setStartup({ status: 'loading' })} />;
  }
  return <RuntimeContext value={startup.runtime}>{children}</RuntimeContext>;
}
