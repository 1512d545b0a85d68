import type { ChildProcess } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { spawnDevServer, stopProcess } from '../../dev/devServerProcess';

interface DevServerOptions {
  hasDemoData?: boolean;
}

export interface LoggedPush {
  token: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

/** A zur-dev process with its own database and clock, and its /dev controls. */
export class DevServer {
  baseUrl = '';
  private child?: ChildProcess;
  private dataDirectory?: string;

  constructor(private readonly options: DevServerOptions = {}) {}

  /** After `stop`, starts again with the same address and data. */
  async start(): Promise<void> {
    this.dataDirectory ??= mkdtempSync(path.join(tmpdir(), 'zur-test-'));
    const port = this.baseUrl.split(':')[2] ?? '0';
    const commandArguments = ['--port', port, '--data-directory', this.dataDirectory];
    const outputLines: string[] = [];
    try {
      const started = await spawnDevServer(
        this.options.hasDemoData ? commandArguments : [...commandArguments, '--empty'],
        (line) => outputLines.push(line),
      );
      this.baseUrl = started.baseUrl;
      this.child = started.child;
    } catch (error) {
      throw new Error(`${String(error)}\n${outputLines.join('\n')}`);
    }
  }

  async stop(): Promise<void> {
    if (this.child) {
      await stopProcess(this.child, 'SIGKILL');
    }
  }

  /** Restarts the running server on a copy of the synthetic database at `databasePath`. */
  async replaceDatabase(databasePath: string): Promise<void> {
    await this.stop();
    const copyPath = path.join(this.dataDirectory!, 'zur.db');
    rmSync(`${copyPath}-wal`, { force: true });
    copyFileSync(databasePath, copyPath);
    await this.start();
  }

  async dispose(): Promise<void> {
    await this.stop();
    if (this.dataDirectory) {
      rmSync(this.dataDirectory, { recursive: true });
    }
  }

  async getTime(): Promise<Date> {
    const response = await fetch(`${this.baseUrl}/health`);
    await response.text();
    return new Date(response.headers.get('server-time') ?? NaN);
  }

  /** Moves the clock forward to `instant`, and resolves after the due jobs have run. */
  async setClock(instant: Date | string): Promise<void> {
    await this.sendControl('POST', '/dev/clock', { now: new Date(instant).toISOString() });
  }

  async advanceClock({ days = 0, hours = 0, minutes = 0, seconds = 0 }): Promise<void> {
    const durationMs = (((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000;
    await this.setClock(new Date((await this.getTime()).getTime() + durationMs));
  }

  async getLastCode(phone: string): Promise<string> {
    const query = `phone=${encodeURIComponent(phone)}`;
    return (await this.sendControl<{ code: string }>('GET', `/dev/sms?${query}`)).code;
  }

  async grantReviewerRole(phone: string): Promise<void> {
    await this.sendControl('POST', '/dev/reviewers', { phone });
  }

  /** `capturedAmount` is in santim, and defaults to the requested amount. */
  async confirmPayment(providerRef: string, capturedAmount?: number): Promise<void> {
    const query = capturedAmount === undefined ? '' : `?capturedAmount=${capturedAmount}`;
    await this.sendControl('POST', `/dev/provider/${providerRef}/confirm${query}`);
  }

  async failPayment(providerRef: string): Promise<void> {
    await this.sendControl('POST', `/dev/provider/${providerRef}/fail`);
  }

  async setProviderBehavior(behavior: 'accept' | 'refuse' | 'fail' | 'hang'): Promise<void> {
    await this.sendControl('POST', '/dev/provider/behavior', { behavior });
  }

  async getPushes(): Promise<LoggedPush[]> {
    return (await this.sendControl<{ items: LoggedPush[] }>('GET', '/dev/pushes')).items;
  }

  async getAuditViolations(): Promise<unknown[]> {
    return (await this.sendControl<{ violations: unknown[] }>('GET', '/dev/audit')).violations;
  }

  private async sendControl<Result>(method: string, route: string, body?: object): Promise<Result> {
    const response = await fetch(this.baseUrl + route, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${route} answered ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }
}
