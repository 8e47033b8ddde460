import { type AxiosAdapter, AxiosError } from 'axios';

import type { ConnectLiveUpdates } from '@/api/liveUpdates';
import type { PullResponse, WireRecord } from '@/api/syncCalls';
import { type Clock, systemClock } from '@/services/clock';

export const TEST_CODE = '000000';
const MAX_CLOCK_SKEW_MS = 300_000;

export interface FakeRequest {
  /** The method and the path, such as `PUT /sync`. */
  route: string;
  query: Record<string, unknown>;
  body: Record<string, unknown>;
  token: string | undefined;
}

export interface FakeResponse {
  status: number;
  body?: unknown;
}

type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

type PullQuery = { since?: string; limit: number };

interface Account {
  id: string;
  email: string;
  isDeleted: boolean;
  revision: number;
  rows: Map<string, { revision: number; record: WireRecord }>;
}

export function createErrorResponse(status: number, code: string, retryAfterSeconds?: number): FakeResponse {
  return { status, body: { code, message: code, retryAfterSeconds } };
}

/** Throw it from a route or an interceptor to fail a request as the transport would. */
export function createTransportFailure(kind: 'network' | 'timeout'): AxiosError {
  return new AxiosError(kind, kind === 'timeout' ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK);
}

/**
 * The sign-in and sync API in memory, for tests that need no process. e2e/ runs the same app code against
 * the real server.
 */
export class FakeSyncServer {
  entitlement: PullResponse['entitlement'] = { tier: 'free', plan: null, trialEndsAt: null, expiresAt: null };
  usage: PullResponse['usage'] = { date: '2027-01-10', questions: 0, scans: 0 };
  readonly requests: FakeRequest[] = [];
  /** Wraps every request. `respond` runs the route. */
  intercept = (request: FakeRequest, respond: () => Promise<FakeResponse>) => respond();
  /** The code with which to reject a pushed record, if any. */
  getRejectionCode = (record: WireRecord): string | undefined => undefined;

  private accounts: Account[] = [];
  private readonly accountsByToken = new Map<string, Account>();
  private readonly sockets = new Set<{ token: string; onChange(): void }>();
  private generation = 1;
  private tokenCount = 0;

  constructor(private readonly clock: Clock) {}

  readonly routes: Record<string, Handler> = {
    'POST /auth/request-code': () => ({ status: 204 }),
    'POST /auth/verify': ({ body }) =>
      body.code === TEST_CODE
        ? this.createSession(String(body.email))
        : createErrorResponse(400, 'code_incorrect'),
    'POST /auth/sign-out': this.requireAccount((_account, { token }) => {
      this.accountsByToken.delete(token!);
      return { status: 204 };
    }),
    'DELETE /account': this.requireAccount((account) => {
      account.isDeleted = true;
      this.notify(account);
      return { status: 204 };
    }),
    'GET /sync': this.requireAccount((account, { query }) => this.pull(account, query as PullQuery)),
    'PUT /sync': this.requireAccount((account, { body }) => this.push(account, body.records as WireRecord[])),
  };

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      query: config.params,
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    this.requests.push(request);
    const handle = this.routes[request.route] ?? (() => createErrorResponse(404, 'not_found'));
    const { status, body } = await this.intercept(request, async () => handle(request));
    return { status, statusText: '', data: JSON.stringify(body), headers: {}, config };
  };

  readonly connectLiveUpdates: ConnectLiveUpdates = (socket) => {
    this.sockets.add(socket);
    return () => void this.sockets.delete(socket);
  };

  /** Applies `interceptor` to the next request for `route` only. */
  interceptOnce(route: string, interceptor: FakeSyncServer['intercept']): void {
    const previous = this.intercept;
    this.intercept = (request, respond) => {
      if (request.route !== route) return previous(request, respond);
      this.intercept = previous;
      return interceptor(request, respond);
    };
  }

  /** The records of the account, tombstones included. */
  getRecords(email: string): WireRecord[] {
    return [...(this.findAccount(email)?.rows.values() ?? [])].map(({ record }) => record);
  }

  /** Writes records as another device would. */
  putRecords(email: string, records: WireRecord[]): void {
    this.push(this.findAccount(email) ?? this.createAccount(email), records);
  }

  revokeSessions(): void {
    this.accountsByToken.clear();
  }

  /** Returns the function that restores the records of this moment under a new generation. */
  createBackup(): () => void {
    const backups = this.accounts.map((account) => ({ ...account, rows: new Map(account.rows) }));
    return () => {
      backups.forEach((backup, index) => Object.assign(this.accounts[index]!, backup));
      this.generation += 1;
    };
  }

  private findAccount(email: string): Account | undefined {
    return this.accounts.find((account) => account.email === email && !account.isDeleted);
  }

  private createAccount(email: string): Account {
    const id = `account-${this.accounts.length + 1}`;
    const account = { id, email, isDeleted: false, revision: 0, rows: new Map() };
    this.accounts.push(account);
    return account;
  }

  private createSession(email: string): FakeResponse {
    const account = this.findAccount(email) ?? this.createAccount(email);
    const token = `token-${++this.tokenCount}`;
    this.accountsByToken.set(token, account);
    return { status: 200, body: { token, accountId: account.id } };
  }

  private requireAccount(handle: (account: Account, request: FakeRequest) => FakeResponse): Handler {
    return (request) => {
      const account = this.accountsByToken.get(request.token ?? '');
      if (!account) return createErrorResponse(401, 'unauthorized');
      return account.isDeleted ? createErrorResponse(401, 'account_deleted') : handle(account, request);
    };
  }

  private pull(account: Account, { since, limit }: PullQuery): FakeResponse {
    const [generation, revision] = since?.split('.').map(Number) ?? [this.generation, 0];
    const isReset = generation !== this.generation;
    const lastRevision = isReset ? 0 : revision!;
    const rows = [...account.rows.values()].filter((row) => row.revision > lastRevision);
    const page = rows.slice(0, limit);
    const body = {
      records: page.map(({ record }) => record),
      cursor: `${this.generation}.${page.at(-1)?.revision ?? lastRevision}`,
      hasMore: rows.length > limit,
      isReset,
      serverTime: new Date(this.clock.now()).toISOString(),
      entitlement: this.entitlement,
      usage: this.usage,
    };
    return { status: 200, body };
  }

  private push(account: Account, records: WireRecord[]): FakeResponse {
    const oldRevision = account.revision;
    const results = records.map((record) => ({
      type: record.type,
      id: record.id,
      ...this.writeRecord(account, record),
    }));
    if (account.revision > oldRevision) this.notify(account);
    return { status: 200, body: { results, serverTime: new Date(this.clock.now()).toISOString() } };
  }

  private writeRecord(account: Account, record: WireRecord) {
    const isSkewed = Date.parse(record.updatedAt) > this.clock.now() + MAX_CLOCK_SKEW_MS;
    const code = isSkewed ? 'clock_skew' : this.getRejectionCode(record);
    if (code) return { status: 'rejected', code, message: code };

    const key = `${record.type}/${record.id}`;
    const stored = account.rows.get(key)?.record;
    const storedVersion = stored ? stored.updatedAt + stored.deviceId : '';
    const version = record.updatedAt + record.deviceId;
    if (version < storedVersion) return { status: 'superseded', record: stored };
    if (version > storedVersion) {
      // Deleting first keeps the rows in revision order.
      account.rows.delete(key);
      account.rows.set(key, { revision: ++account.revision, record });
    }
    return { status: 'accepted' };
  }

  private notify(account: Account): void {
    for (const socket of this.sockets) {
      if (this.accountsByToken.get(socket.token) === account) socket.onChange();
    }
  }
}

export function createFakeSyncServer(clock: Clock = systemClock): FakeSyncServer {
  return new FakeSyncServer(clock);
}
