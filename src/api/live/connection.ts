import { io } from 'socket.io-client';

export interface LiveEvents {
  /** Also after each reconnection. Events sent while disconnected are not replayed. */
  connect: void;
  snapshot: { carId: string; snapshot: unknown };
  logbook: { carId: string; changed: ('trips' | 'charges' | 'capacity')[] };
  alert: unknown;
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

  return {
    connect: () => void socket.connect(),
    disconnect: () => void socket.disconnect(),
    subscribe(name, listener) {
      socket.on<string>(name, listener);
      return () => void socket.off<string>(name, listener);
    },
  };
}
