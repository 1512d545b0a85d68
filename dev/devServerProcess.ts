import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

export interface DevServerProcess {
  baseUrl: string;
  child: ChildProcess;
}

function getBinaryPath(): string {
  const targetDirectory = path.resolve(SERVER_DIRECTORY, process.env.CARGO_TARGET_DIR ?? 'target');
  return process.env.ZUR_DEV_BINARY ?? path.join(targetDirectory, 'debug', 'zur-dev');
}

/** Builds zur-dev with cargo's progress visible, unless ZUR_DEV_BINARY names a built one. */
export function buildDevServer(): void {
  if (process.env.ZUR_DEV_BINARY) {
    return;
  }
  // --workspace resolves the same features as `cargo test --workspace`, so both share one build.
  const buildArguments = ['build', '--locked', '--workspace', '--bin', 'zur-dev'];
  const build = spawnSync('cargo', buildArguments, { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
  if (build.error) {
    throw new Error('cargo is not on PATH. Install Rust from https://rustup.rs and a C compiler.');
  }
  if (build.status !== 0) {
    throw new Error(`cargo could not build zur-dev (exit code ${build.status}).`);
  }
}

/** Starts zur-dev and resolves when it prints its address. `onOutput` receives every line. */
export function spawnDevServer(
  commandArguments: string[],
  onOutput: (line: string) => void,
): Promise<DevServerProcess> {
  const child = spawn(getBinaryPath(), commandArguments, { stdio: ['ignore', 'pipe', 'pipe'] });
  return new Promise((resolve, reject) => {
    createInterface(child.stderr).on('line', onOutput);
    createInterface(child.stdout).on('line', (line) => {
      onOutput(line);
      const baseUrl = /http:\/\/[\w.-]+:\d+/.exec(line)?.[0];
      if (baseUrl) {
        resolve({ baseUrl, child });
      }
    });
    child.on('error', reject);
    child.on('close', (code) => reject(new Error(`zur-dev exited with code ${code} at start.`)));
  });
}

export async function stopProcess(child: ChildProcess, signal: NodeJS.Signals): Promise<void> {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill(signal);
    await once(child, 'exit');
  }
}
