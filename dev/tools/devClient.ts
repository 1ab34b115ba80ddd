import { randomUUID } from 'node:crypto';

import type {
  Alert,
  AlertCategory,
  SessionResponse,
  SignUpRequest,
  Tier,
  Vehicle,
  VehicleCreate,
} from '@/api/generated';

export interface DevAccount extends SessionResponse {
  email: string;
  password: string;
  /** Sends a JSON request as this account. Rejects unless the status is 2xx. */
  request<Result = any>(method: string, path: string, body?: unknown): Promise<Result>;
  addVehicle(fields?: Partial<VehicleCreate>): Promise<Vehicle>;
  listAlerts(): Promise<Alert[]>;
}

export interface RecordedPush {
  userId: string;
  alertId: string;
  category: AlertCategory;
  sound: string;
  deviceId: string;
  title: string;
  body: string;
}

/** A passer-by's browser. Pass one object to several `sendAlert` calls to be the same scanner. */
export interface Scanner {
  cookie?: string;
}

/** Creates and inspects data on a dev server over HTTP, for tests and screenshots. */
export class DevClient {
  url: string;

  constructor(url: string) {
    this.url = url;
  }

  /** Sends a JSON request. Rejects unless the status is 2xx. */
  async request<Result = any>(
    method: string,
    path: string,
    body?: unknown,
    token?: string,
  ): Promise<Result> {
    const response = await fetch(this.url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : (undefined as Result);
  }

  async createAccount({
    tier,
    name = 'Alex Morgan',
    email = `alex.${randomUUID().slice(0, 8)}@example.com`,
    password = 'correct horse',
    language,
  }: Partial<SignUpRequest> & { tier?: Tier } = {}): Promise<DevAccount> {
    const session = await this.request('POST', '/auth/signup', { name, email, password, language });
    const account = this.wrapSession(session, password);
    if (tier) await this.setTier(account, tier);
    return account;
  }

  async signIn(email: string, password: string): Promise<DevAccount> {
    const session = await this.request('POST', '/auth/signin', { email, password });
    return this.wrapSession(session, password);
  }

  async setTier(account: DevAccount, tier: Tier): Promise<void> {
    await this.request('POST', '/dev/tier', { email: account.email, tier });
    account.user = await account.request('GET', '/account');
  }

  /** Submits the scanner page's form, by default from a new browser. Returns the status URL. */
  async sendAlert(
    { qrUrl }: { qrUrl: string },
    category: AlertCategory = 'headlights_on',
    scanner: Scanner = {},
  ): Promise<string> {
    const headers = { 'User-Agent': 'Mozilla/5.0', Cookie: scanner.cookie ?? '' };
    const page = await fetch(qrUrl, { headers });
    scanner.cookie ??= page.headers.get('Set-Cookie')?.split(';')[0];
    await page.text();

    const response = await fetch(qrUrl, {
      method: 'POST',
      headers: {
        ...headers,
        'Content-Type': 'application/x-www-form-urlencoded',
        Cookie: scanner.cookie ?? '',
      },
      body: `category=${category}&submissionId=${randomUUID()}`,
    });
    if (!response.ok) throw new Error(`POST ${qrUrl} returned ${response.status}`);
    return response.url;
  }

  /** Moves the server's clock, and runs every job and delivery that falls due. */
  async advanceClock(advanceSeconds: number): Promise<void> {
    await this.request('POST', '/dev/clock', { advanceSeconds });
  }

  async setClock(now: string): Promise<void> {
    await this.request('POST', '/dev/clock', { now });
  }

  async listPushes(account: DevAccount): Promise<RecordedPush[]> {
    const { items } = await this.request<{ items: RecordedPush[] }>('GET', '/dev/pushes');
    return items.filter((push) => push.userId === account.user.id);
  }

  private wrapSession(session: SessionResponse, password: string): DevAccount {
    const request: DevAccount['request'] = (method, path, body) =>
      this.request(method, path, body, session.token);
    return {
      ...session,
      email: session.user.email,
      password,
      request,
      addVehicle: (fields) => request('POST', '/vehicles', { nickname: 'Blue hatch', ...fields }),
      listAlerts: async () => (await request('GET', '/alerts')).items,
    };
  }
}
