import { io } from 'socket.io-client';

import type { Alert } from '../alerts/api';
import type { Snapshot } from '../cars/api';

export interface LiveEvents {
  /** Also after each reconnection. Events sent while disconnected are not replayed. */
  connect: void;
  connect_error: Error;
  snapshot: { carId: string; snapshot: Snapshot };
  logbook: { carId: string; changed: ('trips' | 'charges' | 'capacity')[] };
  alert: Alert;
}

export interface LiveConnection {
  connect(): void;
  disconnect(): void;
  /** Returns the unsubscribe function. */
  subscribe<Name extends keyof LiveEvents>(name: Name, listener: (event: LiveEvents[Name]) => void): () => void;
}

const MAX_RECONNECTION_DELAY_MS = 15_000;

export function createSocketConnection(baseUrl: string, getToken: () => Promise<string | null>): LiveConnection {
  const socket = io(baseUrl, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: (sendCredentials) => void getToken().then((token) => sendCredentials({ token })),
  });

  // Socket.IO reconnects after a network failure, but not after the server refused or closed the connection.
  let retryTimer: ReturnType<typeof setInterval> | undefined;
  function connectIfInactive(): void {
    if (!socket.active) {
      socket.connect();
    }
  }

  return {
    connect() {
      connectIfInactive();
      retryTimer ??= setInterval(connectIfInactive, MAX_RECONNECTION_DELAY_MS);
    },
    disconnect() {
      clearInterval(retryTimer);
      retryTimer = undefined;
      socket.disconnect();
    },
    subscribe(name, listener) {
      socket.on<string>(name, listener);
      return () => void socket.off<string>(name, listener);
    },
  };
}
