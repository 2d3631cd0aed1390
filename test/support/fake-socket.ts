import { EventEmitter } from 'node:events';

import type { SocketConnection } from '@/src/services/socket-connection';

/** A socket without a server. Tests replay the server's events on it and choose its acknowledgements. */
export class FakeSocket implements SocketConnection {
  connected = false;
  /** What the app has emitted, in order. */
  emittedEvents = [];
  private events = new EventEmitter().setMaxListeners(0);
  private handlersByEvent = {
    'property:join': ({ propertyId }) => ({ room: `property:${propertyId}` }),
    'ticket:join': ({ ticketId }) => ({ room: `ticket:${ticketId}` }),
    'ticket:leave': ({ ticketId }) => ({ room: `ticket:${ticketId}` }),
  };

  get active() {
    return this.connected;
  }

  connect() {
    this.connected = true;
    this.replayEvent('connect');
  }

  disconnect(reason = 'io client disconnect') {
    if (this.connected) {
      this.connected = false;
      this.replayEvent('disconnect', reason);
    }
  }

  on(event, listener) {
    this.events.on(event, listener);
  }

  off(event, listener) {
    this.events.off(event, listener);
  }

  timeout() {
    return this;
  }

  /** An event without a handler fails like a timeout. */
  async emitWithAck(event, payload) {
    this.emittedEvents.push({ event, payload });
    if (!this.handlersByEvent[event]) {
      throw new Error(`Event ${event} has no acknowledgement handler`);
    }
    return this.handlersByEvent[event](payload);
  }

  /** `handler` receives the payload and returns the acknowledgement. */
  handleEvent(event, handler) {
    this.handlersByEvent[event] = handler;
  }

  replayEvent(event, payload?) {
    this.events.emit(event, payload);
  }
}
