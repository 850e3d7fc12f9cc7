import {createApiClient, readData} from '../src/shared/api/client';
import type {TokenPair} from '../src/shared/api/schema.gen';
import {createTransport} from '../src/shared/api/transport';
import type {AppleCredential} from '../src/shared/services';
import type {
  IssuedReceipt,
  ReceiptIssuer,
  ReceiptRequest,
} from './fakes/FakeBilling';

export interface TestLogin {
  email: string;
  displayName: string;
  description: string;
}

export interface Mail {
  to: string;
  code: string;
}

const transport = createTransport(request => fetch(request));

/** Calls the routes that only server/dev registers. */
export class DevServerClient implements ReceiptIssuer {
  readonly url: string;

  constructor(url: string) {
    this.url = url;
  }

  async listLogins(): Promise<TestLogin[]> {
    const {logins} = await this.callRoute<{logins: TestLogin[]}>('logins');
    return logins;
  }

  /** Without `to`, any recipient's. Rejects with `not_found` if there is none. */
  getLatestMail(to = ''): Promise<Mail> {
    return this.callRoute(`mail?to=${encodeURIComponent(to)}`);
  }

  async getCurrentTime(): Promise<Date> {
    const {now} = await this.callRoute<{now: string}>('clock');
    return new Date(now);
  }

  async setCurrentTime(now: Date): Promise<void> {
    await this.callRoute('clock', {now});
  }

  /** Moves the server's clock forward by 24-hour days. */
  async advanceDays(dayCount: number): Promise<void> {
    const now = await this.getCurrentTime();
    now.setUTCDate(now.getUTCDate() + dayCount);
    await this.setCurrentTime(now);
  }

  issueReceipt(request: ReceiptRequest): Promise<IssuedReceipt> {
    return this.callRoute('receipts', request);
  }

  async issueAppleCredential(request: {
    subject: string;
    email?: string;
    nonce: string;
  }): Promise<AppleCredential> {
    const issued = await this.callRoute<Omit<AppleCredential, 'nonce'>>(
      'apple-credentials',
      request,
    );
    return {...issued, nonce: request.nonce};
  }

  /** Completes the real e-mail sign-in, with the code from the mail sink. */
  async signIn(email: string): Promise<TokenPair> {
    const api = createApiClient(this.url, transport);
    await api.POST('/auth/email/start', {body: {email}});
    const {code} = await this.getLatestMail(email);
    return readData(api.POST('/auth/email/verify', {body: {email, code}}));
  }

  private async callRoute<Result>(
    path: string,
    body?: object,
  ): Promise<Result> {
    const init = body && {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    };
    const response = await transport(
      new Request(`${this.url}/dev/${path}`, init),
    );
    return (await response.json()) as Result;
  }
}
