import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';

const REQUIRED_COMMANDS = [
  { command: 'firebase', advice: 'Install the Firebase CLI: npm install --global firebase-tools' },
  { command: 'java', advice: 'Install a JDK, version 21 or later, for the Firestore emulator.' },
];

export function assertCommandsInstalled(): void {
  for (const { command, advice } of REQUIRED_COMMANDS) {
    if (spawnSync('/bin/sh', ['-c', `command -v ${command}`]).status !== 0) {
      throw new Error(`${command} is not on PATH. ${advice}`);
    }
  }
}

export async function isPortInUse(host: string, port: number): Promise<boolean> {
  const socket = connect({ host, port });
  const [connection] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return connection.status === 'fulfilled';
}

export async function assertPortsFree(host: string, portsByName: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(portsByName)) {
    if (await isPortInUse(host, port)) {
      throw new Error(`Port ${port} (${name}) is in use. Stop the program that listens on it.`);
    }
  }
}
