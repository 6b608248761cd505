import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { LOOPBACK_HOST } from '../emulatorConfig.js';

/** Keeps Expo and the Google libraries from contacting anything outside this machine. */
export const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

export function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

export function findExecutable(name) {
  const extensions = process.platform === 'win32' ? ['.exe', '.cmd'] : [''];
  return process.env.PATH.split(path.delimiter)
    .flatMap((directory) => extensions.map((extension) => path.join(directory, name + extension)))
    .find((candidate) => existsSync(candidate));
}

export async function requireFreePort(port, serviceName) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    exitWithError(
      `Port ${port}, which ${serviceName} needs, is in use. Stop the program that listens on it.`,
    );
  }
  await once(server.close(), 'close');
}

/** Resolves to the exit code. Aborting `signal` ends the command. */
export async function runCommand(
  [command, ...args],
  { environment, workingDirectory, signal } = {},
) {
  if (signal?.aborted) return 1;
  const child = spawn(command, args, {
    stdio: 'inherit',
    cwd: workingDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
  });
  signal?.addEventListener('abort', () => child.kill());
  return once(child, 'exit').then(([exitCode]) => exitCode ?? 1);
}

/** Returns a signal that aborts on exit, and on Ctrl-C or termination in place of exiting at once. */
export function createShutdownSignal() {
  const controller = new AbortController();
  for (const eventName of ['exit', 'SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(eventName, () => controller.abort());
  }
  return controller.signal;
}
