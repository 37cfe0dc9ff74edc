import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

interface ExpoOptions extends Pick<SpawnOptions, 'cwd' | 'stdio'> {
  environment?: Record<string, string>;
}

export function spawnExpo(args: string[], { environment, ...options }: ExpoOptions): ChildProcess {
  return spawn(process.execPath, [path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli'), ...args], {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
  });
}

export async function runExpo(args: string[], options: ExpoOptions): Promise<void> {
  const [exitCode] = await once(spawnExpo(args, options), 'exit');
  if (exitCode !== 0) throw new Error(`expo ${args.join(' ')} exited with code ${exitCode}`);
}
