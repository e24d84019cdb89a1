import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { mkdtemp, open, readdir, readFile, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

const BACKEND_DIRECTORY = path.resolve('backend');
const PYTHON_PATH = path.join(BACKEND_DIRECTORY, '.venv/bin/python');

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** The real server on loopback, with its own temporary PostgreSQL database. */
export class ApiServer {
  readonly url: string;
  private readonly environment: NodeJS.ProcessEnv;
  private childProcess: ChildProcess | undefined;

  private constructor(
    private readonly port: number,
    private readonly directory: string,
    private readonly variables: Record<string, string>,
  ) {
    const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://localhost');
    databaseUrl.pathname = `pictostep_e2e_${port}`;
    this.url = `http://127.0.0.1:${port}`;
    this.environment = {
      ...process.env,
      DJANGO_SETTINGS_MODULE: 'dev.settings',
      DATABASE_URL: databaseUrl.href,
      EMAIL_URL: `filemail:///${path.join(directory, 'emails')}`,
      MEDIA_ROOT: path.join(directory, 'media'),
    };
  }

  static async createServer(variables: Record<string, string>): Promise<ApiServer> {
    const server = new ApiServer(await findFreePort(), await mkdtemp(path.join(tmpdir(), 'pictostep-e2e-')), variables);
    await server.runManagementCommand('prepare_database', '--no-seed');
    await server.startProcess();
    return server;
  }

  async runManagementCommand(...commandArguments: string[]): Promise<string> {
    const options = { cwd: BACKEND_DIRECTORY, env: this.environment };
    return (await promisify(execFile)(PYTHON_PATH, ['manage.py', ...commandArguments], options)).stdout;
  }

  async startProcess(): Promise<void> {
    if (this.childProcess) return;
    const logFile = await open(path.join(this.directory, 'server.log'), 'a');
    this.childProcess = spawn(
      PYTHON_PATH,
      ['-m', 'daphne', '-b', '127.0.0.1', '-p', String(this.port), 'config.asgi:application'],
      {
        cwd: BACKEND_DIRECTORY,
        env: { ...this.environment, ...this.variables },
        stdio: ['ignore', logFile.fd, logFile.fd],
      },
    );
    await logFile.close();
    await expect(async () => expect((await fetch(`${this.url}/health`)).ok).toBe(true)).toPass({
      timeout: 60_000,
      intervals: [200],
    });
  }

  async killProcess(): Promise<void> {
    if (this.childProcess?.kill('SIGKILL')) await once(this.childProcess, 'exit');
    this.childProcess = undefined;
  }

  /** Returns the raw emails sent to `address`, oldest first. */
  async readEmails(address: string): Promise<string[]> {
    const emailDirectory = path.join(this.directory, 'emails');
    const fileNames = await readdir(emailDirectory).catch(() => []);
    // File names do not order the emails of one second.
    const filePaths = fileNames
      .map((fileName) => path.join(emailDirectory, fileName))
      .sort((first, second) => statSync(first).mtimeMs - statSync(second).mtimeMs);
    const emails = await Promise.all(filePaths.map((filePath) => readFile(filePath, 'utf8')));
    return emails.filter((email) => email.includes(`To: ${address}`));
  }

  async destroyServer(): Promise<void> {
    await this.killProcess();
    await this.runManagementCommand('drop_database');
    await rm(this.directory, { recursive: true });
  }
}
