import { spawn } from 'node:child_process';
import { startFeedServer } from './feed/startFeedServer';

/** Runs the fixture feed server for as long as Expo runs. Command-line arguments go to Expo. */
async function startPreview(): Promise<void> {
  const { baseUrl, stopServer } = await startFeedServer();
  const expoArguments = ['start', 'dev', '--web', '--localhost', ...process.argv.slice(2)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_FIXTURE_FEED_URL: baseUrl },
  });

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => expo.kill(signal));
  }
  expo.on('close', (exitCode) => {
    stopServer();
    process.exitCode = exitCode ?? 1;
  });
}

void startPreview();
