import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getFreePort } from '@tallygrove/dev/testing/getFreePort';

const MAIN_PATH = path.join(import.meta.dirname, '../../backend/src/main.ts');

export interface ServerProcess {
  url: string;
  /** Everything that the process has printed. */
  getOutput(): string;
  /** Resolves to the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts the production entry point on loopback. Its SMTP address is a closed loopback port. */
export async function startServerProcess(
  databaseUrl: string,
  environment: Record<string, string> = {},
  nodeArguments = ['--import', 'tsx', MAIN_PATH],
): Promise<ServerProcess> {
  const port = await getFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, nodeArguments, {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      HOST: '127.0.0.1',
      PORT: String(port),
      PUBLIC_URL: url,
      SMTP_URL: `smtp://127.0.0.1:${await getFreePort()}`,
      MAIL_FROM: 'tallygrove@example.com',
      SUPPORT_EMAIL: 'support@example.com',
      FILE_DIRECTORY: path.join(tmpdir(), 'tallygrove-test-files'),
      LOG_LEVEL: 'info',
      ...environment,
    },
  });
  const exit = once(child, 'exit');
  const outputChunks: string[] = [];

  await new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text: string) => {
        outputChunks.push(text);
        if (text.includes('server started')) resolve();
      });
    }
    void exit.then(() =>
      reject(new Error(`server exited during start:\n${outputChunks.join('')}`)),
    );
  });

  return {
    url,
    getOutput: () => outputChunks.join(''),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
