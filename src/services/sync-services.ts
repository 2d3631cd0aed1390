import type { AxiosRequestConfig } from 'axios';

import type { FileStorage } from './file-storage';
import type { NetworkMonitor } from './network-monitor';
import type { SocketConnection } from './socket-connection';
import type { SqliteConnection } from './sqlite-connection';
import type { TokenStorage } from './token-storage';

/** The capabilities that storage, the session and the sync engine need. None of them renders UI. */
export type SyncServices = {
  apiUrl: string;
  httpAdapter: AxiosRequestConfig['adapter'];
  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  networkMonitor: NetworkMonitor;
  generateId(): string;
  openSqliteConnection(): Promise<SqliteConnection>;
  /** Returns a disconnected socket that calls `getSessionToken` for each handshake. */
  createSocket(apiUrl: string, getSessionToken: () => string | null): SocketConnection;
  /** Calls `listener` when the app returns to the foreground. Returns the function that unsubscribes. */
  subscribeToForeground(listener: () => void): () => void;
  clearImageCache(): Promise<void>;
};
