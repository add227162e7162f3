/**
 * Starts the development server on a throwaway database, and serves the exported preview.
 * E2E_API_URL and E2E_PREVIEW_URL each select one that is already running instead.
 */
import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { copyPreviewAssets } from '../../dev/previewAssets';
import { EXPO_ENVIRONMENT } from '../../scripts/expoEnvironment';

type Teardown = () => Promise<unknown>;

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const DROP_DATABASE = 'import sys, dev.database; dev.database.drop_database(sys.argv[1])';

const runCommand = promisify(execFile);

async function startServer(teardowns: Teardown[]): Promise<string> {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/dormer_e2e_${randomBytes(6).toString('hex')}`;
  const server = spawn(PYTHON, ['-u', '-m', 'dev'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, DATABASE_URL: url.href, HOST: '127.0.0.1', PORT: '0' },
  });
  let errorOutput = '';
  server.stderr.on('data', (chunk) => (errorOutput += chunk));
  const exit = once(server, 'close');
  teardowns.push(async () => {
    server.kill('SIGKILL');
    await exit;
    await runCommand(PYTHON, ['-c', DROP_DATABASE, url.href], { cwd: SERVER_DIRECTORY });
  });

  return new Promise((resolve, reject) => {
    createInterface(server.stdout).on('line', (line) => {
      const address = /^Dormer API: (\S+)/.exec(line)?.[1];
      if (address) resolve(address);
    });
    exit.then(() => reject(new Error(`The development server exited:\n${errorOutput}`)), reject);
  });
}

async function startPreview(teardowns: Teardown[]): Promise<string> {
  const projectDirectory = path.join(ROOT_DIRECTORY, 'dev');
  copyPreviewAssets();
  await runCommand('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: projectDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
  const server = createServer(
    sirv(path.join(projectDirectory, 'dist'), { single: true, etag: true }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  teardowns.push(async () => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export default async function setUpServers(): Promise<Teardown> {
  const teardowns: Teardown[] = [];
  const stopServers = () => Promise.all(teardowns.map((teardown) => teardown()));
  const [api, preview] = await Promise.allSettled([
    process.env.E2E_API_URL ?? startServer(teardowns),
    process.env.E2E_PREVIEW_URL ?? startPreview(teardowns),
  ]);
  if (api.status === 'rejected' || preview.status === 'rejected') {
    await stopServers();
    throw [api, preview].find((result) => result.status === 'rejected')?.reason;
  }
  process.env.E2E_API_URL = api.value;
  process.env.E2E_PREVIEW_URL = preview.value;
  return stopServers;
}
