import getPort, { portNumbers } from 'get-port';

import { OAUTH_RETURN_URL } from '@/lib/config/appIdentity';

import { startRedditSimulator } from '../reddit/startRedditSimulator';
import { startStoreSimulator } from '../stores/startStoreSimulator';
import { DEV_PORTS, getOAuthRedirectUrl, getPreviewReturnUrl, LOOPBACK_HOST, type BackendAddresses } from './addresses';
import { buildFunctions, createEmulatorProject } from './createEmulatorProject';
import { startEmulators } from './startEmulators';

interface BackendStackOptions {
  host?: string;
  /** The default is free ports. */
  ports?: BackendAddresses['ports'];
  /** The browser previews to which a sign-in may return. */
  previewOrigins?: string[];
  redditOptions?: Parameters<typeof startRedditSimulator>[0];
  onEmulatorOutput?: (text: string) => void;
  /** Aborting stops a start that is still in progress. */
  signal?: AbortSignal;
}

export interface BackendStack {
  addresses: BackendAddresses;
  reddit: Awaited<ReturnType<typeof startRedditSimulator>>;
  storeSimulatorUrl: string;
  oauthRedirectUrl: string;
  /** Everything that the Firebase CLI has printed, the functions' logs included. */
  getLogs(): string;
  close(): Promise<void>;
}

/**
 * The emulators bind their ports seconds after this returns. So the search stays below the ephemeral range, from which
 * any new socket could take one, and starts at an offset that separates concurrent processes.
 */
async function findFreePorts<Name extends string>(host: string, names: Name[]): Promise<Record<Name, number>> {
  const firstPort = 11_000 + (process.pid % 1000) * 20;
  const entries = [];
  for (const name of names) entries.push([name, await getPort({ host, port: portNumbers(firstPort, 32_000) })]);
  return Object.fromEntries(entries);
}

/** Starts the Reddit simulator, the store simulator, and the Firebase emulators with the real functions and rules. */
export async function startBackendStack(options: BackendStackOptions = {}): Promise<BackendStack> {
  const { host = LOOPBACK_HOST, previewOrigins = [], redditOptions, onEmulatorOutput, signal } = options;
  const cleanups: (() => Promise<void>)[] = [];

  async function close(): Promise<void> {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  }

  try {
    await buildFunctions();
    const ports = options.ports ?? (await findFreePorts(host, Object.keys(DEV_PORTS) as (keyof typeof DEV_PORTS)[]));
    const addresses = { host, ports };
    const oauthRedirectUrl = getOAuthRedirectUrl(addresses);

    const reddit = await startRedditSimulator({ ...redditOptions, host, port: ports.reddit });
    cleanups.push(reddit.close);
    const stores = await startStoreSimulator({ host, port: ports.stores });
    cleanups.push(stores.close);

    const internalPorts = await findFreePorts(host, ['firestoreWebsocket', 'hub', 'logging', 'eventarc', 'tasks']);
    const project = await createEmulatorProject({
      host,
      ports: { auth: ports.auth, firestore: ports.firestore, functions: ports.functions, ...internalPorts },
      reddit: { url: reddit.origin, clientId: reddit.clientId, clientSecret: reddit.clientSecret },
      oauthRedirectUrl,
      returnUrls: [OAUTH_RETURN_URL, ...previewOrigins.map(getPreviewReturnUrl)],
      storeEnvironment: stores.functionsEnvironment,
    });
    cleanups.push(project.remove);

    signal?.throwIfAborted();
    const emulators = startEmulators(project, onEmulatorOutput);
    cleanups.push(emulators.stop);
    signal?.addEventListener('abort', emulators.stop);
    await emulators.ready.finally(() => signal?.removeEventListener('abort', emulators.stop));

    return { addresses, reddit, storeSimulatorUrl: stores.url, oauthRedirectUrl, getLogs: emulators.getLogs, close };
  } catch (error) {
    await close();
    throw error;
  }
}
