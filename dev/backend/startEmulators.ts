import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_ID } from './addresses';
import type { EmulatorProject } from './createEmulatorProject';

const READY_MESSAGE = 'All emulators ready';

export interface Emulators {
  /** Resolves when all three accept requests, and rejects with the logs when the CLI exits before that. */
  ready: Promise<void>;
  /** Everything that the CLI has printed, the functions' logs included. */
  getLogs(): string;
  stop(): Promise<void>;
}

export function startEmulators(project: EmulatorProject, onOutput?: (text: string) => void): Emulators {
  const child = spawn('firebase', ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID], {
    cwd: project.directory,
    env: project.environment,
    stdio: ['ignore', 'pipe', 'pipe'],
    // Outside the terminal's process group, Ctrl-C reaches it once, through `stop`. A second one would orphan Firestore.
    detached: true,
  });
  const exited = once(child, 'exit');
  let logs = '';

  const ready = new Promise<void>((resolve, reject) => {
    function recordOutput(text: string): void {
      logs += text;
      onOutput?.(text);
      if (logs.includes(READY_MESSAGE)) resolve();
    }
    child.stdout.setEncoding('utf8').on('data', recordOutput);
    child.stderr.setEncoding('utf8').on('data', recordOutput);
    exited.then(([exitCode]) => reject(new Error(`The Firebase CLI exited with code ${exitCode}:\n${logs}`)), reject);
  });

  return {
    ready,
    getLogs: () => logs,
    async stop() {
      child.kill('SIGINT');
      await Promise.allSettled([exited]);
    },
  };
}
