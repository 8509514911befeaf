import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

interface DevServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts server/dev/main.ts on a free port with a temporary database. */
export async function startDevServer(): Promise<DevServer> {
  const directory = await mkdtemp(join(tmpdir(), 'flamacue-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    env: {
      ...process.env,
      PORT: '0',
      LOG_LEVEL: 'info',
      DATABASE_URL: `file:${join(directory, 'test.db')}`,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const firstLogLine = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout })
      .once('line', resolve)
      .once('close', () => reject(new Error('The server exited before it was listening')));
  });

  return {
    url: `http://127.0.0.1:${JSON.parse(firstLogLine).port}`,
    async stop() {
      child.kill();
      await exit;
      await rm(directory, { recursive: true });
    },
  };
}
