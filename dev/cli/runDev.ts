import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { lanNetwork } from 'lan-network';

import { URL_SCHEME } from '@/lib/config/appIdentity';
import { spawnExpo } from '@/scripts/expoCli';

import { DEV_PORTS, LOOPBACK_HOST } from '../backend/addresses';
import { startBackendStack } from '../backend/startBackendStack';
import { copyCanvasKit, DEV_DIRECTORY } from '../preview/copyCanvasKit';
import { assertCommandsInstalled, assertPortsFree, isPortInUse } from './prerequisites';

const METRO_PORT = 8081;
const PREVIEW_ORIGIN = `http://localhost:${METRO_PORT}`;
const POLL_INTERVAL_MS = 200;

function printAddresses(host: string): void {
  const metroUrl = `http://${host}:${METRO_PORT}`;
  console.log(`
Pacelight is running. Ctrl-C stops it.
  Browser preview:    ${PREVIEW_ORIGIN}
  Development build:  ${URL_SCHEME}://expo-development-client/?url=${encodeURIComponent(metroUrl)}
${host === LOOPBACK_HOST ? '  For a phone on this network, run: npm run dev -- --lan' : `  Or enter ${metroUrl} in the development build.`}
`);
}

/** Resolves when Metro has exited, by itself or because `signal` aborted. */
async function runMetro(host: string, signal: AbortSignal): Promise<void> {
  signal.throwIfAborted();
  copyCanvasKit();
  const metro = spawnExpo(
    ['start', '--dev-client', '--port', String(METRO_PORT), ...(host === LOOPBACK_HOST ? ['--localhost'] : [])],
    {
      cwd: DEV_DIRECTORY,
      environment: { EXPO_PUBLIC_BACKEND_HOST: host, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
  );
  const exited = once(metro, 'exit');
  signal.addEventListener('abort', () => metro.kill());

  const isRunning = (): boolean => metro.exitCode === null && metro.signalCode === null;
  while (isRunning() && !(await isPortInUse('localhost', METRO_PORT))) await sleep(POLL_INTERVAL_MS);
  if (isRunning()) printAddresses(host);

  const [exitCode] = await exited;
  if (exitCode) throw new Error(`Metro exited with code ${exitCode}`);
}

async function runDev(signal: AbortSignal): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' }, verbose: { type: 'boolean' } } });
  const host = values.lan ? (await lanNetwork()).address : LOOPBACK_HOST;
  assertCommandsInstalled();
  await assertPortsFree('localhost', { Metro: METRO_PORT });
  await assertPortsFree(host, DEV_PORTS);

  console.log('Starting the Firebase emulators and the Reddit and store simulators…');
  const stack = await startBackendStack({
    host,
    ports: DEV_PORTS,
    previewOrigins: [PREVIEW_ORIGIN, `http://${LOOPBACK_HOST}:${METRO_PORT}`],
    onEmulatorOutput: values.verbose ? (text) => process.stdout.write(text) : undefined,
    signal,
  });
  try {
    await runMetro(host, signal);
  } finally {
    await stack.close();
  }
}

const stopController = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, () => stopController.abort());

runDev(stopController.signal).catch((error: Error) => {
  if (stopController.signal.aborted) return;
  console.error(error.message);
  process.exitCode = 1;
});
