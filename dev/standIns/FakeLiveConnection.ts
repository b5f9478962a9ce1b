import { EventEmitter } from 'node:events';

import type { LiveConnection, LiveEvents } from '@/api/live/connection';

export class FakeLiveConnection implements LiveConnection {
  isConnected = false;
  private readonly emitter = new EventEmitter();

  connect(): void {
    this.isConnected = true;
  }

  disconnect(): void {
    this.isConnected = false;
  }

  subscribe<Name extends keyof LiveEvents>(name: Name, listener: (event: LiveEvents[Name]) => void): () => void {
    this.emitter.on(name, listener);
    return () => void this.emitter.off(name, listener);
  }

  /** Delivers an event as the server would. */
  emit<Name extends keyof LiveEvents>(name: Name, event: LiveEvents[Name]): void {
    this.emitter.emit(name, event);
  }
}
