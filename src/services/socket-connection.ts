export type SocketListener = (payload: unknown) => void;

/** The part of Socket.IO's client socket that the app uses. */
export type SocketConnection = {
  readonly connected: boolean;
  /** Whether the socket is connected or reconnects by itself. */
  readonly active: boolean;
  connect(): void;
  disconnect(): void;
  on(event: string, listener: SocketListener): void;
  off(event: string, listener: SocketListener): void;
  timeout(timeoutMs: number): { emitWithAck(event: string, payload: unknown): Promise<unknown> };
};
