import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import type { FunctionsEnvironment } from '../stores/startStoreSimulator';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const LINKED_PATHS = ['firestore.rules', 'node_modules', 'functions/package.json', 'functions/build'];

export const DEV_OAUTH_CODE_SECRET = 'pacelight-dev-oauth-code-secret';

type PortName = 'auth' | 'firestore' | 'firestoreWebsocket' | 'functions' | 'hub' | 'logging' | 'eventarc' | 'tasks';

interface EmulatorProjectOptions {
  host: string;
  ports: Record<PortName, number>;
  /** `url` is the Reddit simulator's origin. */
  reddit: { url: string; clientId: string; clientSecret: string };
  oauthRedirectUrl: string;
  returnUrls: string[];
  storeEnvironment: FunctionsEnvironment;
}

export interface EmulatorProject {
  /** The working directory for the Firebase CLI. */
  directory: string;
  /** The environment for the Firebase CLI, which keeps it from making requests of its own. */
  environment: NodeJS.ProcessEnv;
  remove(): Promise<void>;
}

export async function buildFunctions(): Promise<void> {
  const compilerPath = path.join(ROOT_DIRECTORY, 'node_modules/typescript/bin/tsc');
  try {
    await promisify(execFile)(process.execPath, [compilerPath, '--project', 'functions'], { cwd: ROOT_DIRECTORY });
  } catch (error) {
    throw new Error(`functions/ does not compile:\n${(error as { stdout: string }).stdout}`, { cause: error });
  }
}

function formatDotenv(variables: Record<string, string>): string {
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

async function createFirebaseConfig({ host, ports }: EmulatorProjectOptions): Promise<object> {
  const { firestoreWebsocket, ...emulatorPorts } = ports;
  const listeners = Object.entries(emulatorPorts).map(([name, port]) => [name, { host, port }]);
  return {
    ...JSON.parse(await readFile(path.join(ROOT_DIRECTORY, 'firebase.json'), 'utf8')),
    emulators: {
      ...Object.fromEntries(listeners),
      firestore: { host, port: ports.firestore, websocketPort: firestoreWebsocket },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
}

/**
 * Writes a temporary Firebase project that links to the real rules and functions. The CLI reads development secrets
 * only from the functions' source directory, and asks Secret Manager for any that are missing there.
 */
export async function createEmulatorProject(options: EmulatorProjectOptions): Promise<EmulatorProject> {
  const { reddit, oauthRedirectUrl, returnUrls, storeEnvironment } = options;
  const contentsByPath = {
    'firebase.json': JSON.stringify(await createFirebaseConfig(options)),
    'functions/.env': formatDotenv({
      REDDIT_CLIENT_ID: reddit.clientId,
      REDDIT_USER_AGENT: 'server:app.pacelight.dev:1.0.0 (by /u/pacelight)',
      REDDIT_OAUTH_URL: `${reddit.url}/api/v1`,
      REDDIT_ADS_API_URL: `${reddit.url}/api/v3`,
      OAUTH_REDIRECT_URL: oauthRedirectUrl,
      OAUTH_RETURN_URLS: returnUrls.join(','),
      ...storeEnvironment.parameters,
    }),
    'functions/.secret.local': formatDotenv({
      REDDIT_CLIENT_SECRET: reddit.clientSecret,
      OAUTH_CODE_SECRET: DEV_OAUTH_CODE_SECRET,
      ...storeEnvironment.secrets,
    }),
    // The CLI downloads a message of the day unless it has a recent one.
    'config/configstore/firebase-tools.json': JSON.stringify({ motd: { fetched: Date.now() } }),
  };

  const directory = await mkdtemp(path.join(tmpdir(), 'pacelight-firebase-'));
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    await mkdir(path.dirname(path.join(directory, relativePath)), { recursive: true });
    await writeFile(path.join(directory, relativePath), content);
  }
  for (const relativePath of LINKED_PATHS) {
    await symlink(path.join(ROOT_DIRECTORY, relativePath), path.join(directory, relativePath));
  }

  return {
    directory,
    environment: {
      ...process.env,
      // A separate configuration also keeps a developer's Firebase login away from the emulated functions.
      XDG_CONFIG_HOME: path.join(directory, 'config'),
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      npm_config_update_notifier: 'false',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    remove: () => rm(directory, { recursive: true, force: true }),
  };
}
