import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { createClient } from './client.js';
import { getDatabaseUrl } from './test-app.js';

const NODE_ARGUMENTS = ['--import', 'tsx'];

/** Starts `entryPath` on a free port, and kills the process after the test. */
export async function startServerProcess(entryPath, directory, env = {}) {
  const child = spawn(process.execPath, [...NODE_ARGUMENTS, entryPath], {
    env: { PORT: '0', DATABASE_URL: getDatabaseUrl(directory), ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const lines = createInterface({ input: child.stdout });

  function waitForLog(message) {
    return new Promise((resolve, reject) => {
      lines.on('line', (line) => line.includes(message) && resolve(JSON.parse(line)));
      lines.on('close', () => reject(new Error(`The server exited before logging "${message}"`)));
    });
  }

  async function stop(signal) {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  onTestFinished(() => stop('SIGKILL'));
  const { port } = await waitForLog('Server listening');
  const url = `http://127.0.0.1:${port}`;
  return { url, stop, waitForLog, guest: createClient((path, init) => fetch(url + path, init)) };
}

export function runScript(scriptArguments, env) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [...NODE_ARGUMENTS, ...scriptArguments],
      { env },
      (error, _stdout, stderr) => {
        resolve({ exitCode: error ? error.code : 0, stderr });
      },
    );
  });
}
