import { CodedError, getErrorCode } from './errors';
import type { TokenPair } from './generated/types.gen';

export type RequestAuthorization = { headers: Record<string, string>; signal: AbortSignal };

type AuthorizedOperation<Result> = (authorization: RequestAuthorization) => Promise<Result>;

type ApiSessionOptions = {
  /** Exchanges the refresh token and stores the new pair. */
  refreshTokens(refreshToken: string, signal: AbortSignal): Promise<TokenPair>;
  onExpired(): void;
};

/** Holds the tokens, refreshes them one request at a time, and aborts all requests when it closes. */
export class ApiSession {
  private readonly options: ApiSessionOptions;
  private readonly abortControllers = new Set<AbortController>();
  private tokens: TokenPair | null = null;
  private runningRefresh: Promise<void> | null = null;

  constructor(options: ApiSessionOptions) {
    this.options = options;
  }

  open(tokens: TokenPair): void {
    this.tokens = tokens;
  }

  close(): void {
    this.tokens = null;
    this.abortControllers.forEach((controller) => controller.abort());
  }

  getSessionToken(): string | null {
    return this.tokens?.sessionToken ?? null;
  }

  /** Runs `operation`, and once more after a refresh when it fails with `unauthenticated`. */
  runAuthorized<Result>(operation: AuthorizedOperation<Result>, callerSignal?: AbortSignal): Promise<Result> {
    return this.runAbortable(async (signal) => {
      const runWithTokens = ({ sessionToken }: TokenPair): Promise<Result> =>
        operation({ headers: { Authorization: `Bearer ${sessionToken}` }, signal });
      const tokens = this.getTokens(signal);
      try {
        return await runWithTokens(tokens);
      } catch (error) {
        if (getErrorCode(error) !== 'unauthenticated') {
          throw error;
        }
        await this.replaceTokens(tokens);
        return runWithTokens(this.getTokens(signal));
      }
    }, callerSignal);
  }

  /** Checks `signal` so that a request of a closed session is never sent with the next user's tokens. */
  private getTokens(signal: AbortSignal): TokenPair {
    if (signal.aborted) {
      throw new CodedError('cancelled', 'The request was aborted');
    }
    if (!this.tokens) {
      throw new CodedError('unauthenticated', 'The API session is closed');
    }
    return this.tokens;
  }

  private async replaceTokens(rejectedTokens: TokenPair): Promise<void> {
    if (this.tokens !== rejectedTokens) {
      return;
    }
    this.runningRefresh ??= this.runAbortable((signal) => this.runRefresh(rejectedTokens, signal));
    await this.runningRefresh;
  }

  private async runRefresh({ refreshToken }: TokenPair, signal: AbortSignal): Promise<void> {
    try {
      const tokens = await this.options.refreshTokens(refreshToken, signal);
      if (!signal.aborted) {
        this.tokens = tokens;
      }
    } catch (error) {
      if (getErrorCode(error) === 'invalid_refresh_token') {
        this.options.onExpired();
      }
      throw error;
    } finally {
      this.runningRefresh = null;
    }
  }

  private async runAbortable<Result>(
    operation: (signal: AbortSignal) => Promise<Result>,
    callerSignal?: AbortSignal,
  ): Promise<Result> {
    const controller = new AbortController();
    const abortOperation = (): void => controller.abort();
    if (callerSignal?.aborted) {
      abortOperation();
    }
    callerSignal?.addEventListener('abort', abortOperation);
    this.abortControllers.add(controller);
    try {
      return await operation(controller.signal);
    } finally {
      callerSignal?.removeEventListener('abort', abortOperation);
      this.abortControllers.delete(controller);
    }
  }
}
