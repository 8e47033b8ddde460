import { io } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 30_000;

export interface LiveUpdateOptions {
  baseUrl: string;
  token: string;
  /** Called whenever a sync may bring something new. */
  onChange(): void;
}

/** Returns the function that closes the connection. */
export type ConnectLiveUpdates = (options: LiveUpdateOptions) => () => void;

export const connectSocket: ConnectLiveUpdates = ({ baseUrl, token, onChange }) => {
  const socket = io(baseUrl, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  let reconnectionTimer: ReturnType<typeof setTimeout> | undefined;

  // The client retries a lost connection by itself, but not one that the server refused or closed.
  // A sync then finds out whether the session has ended.
  function handleRefusal(): void {
    if (socket.active) return;
    reconnectionTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
    onChange();
  }

  // Events sent while disconnected are not delivered later.
  socket.on('connect', onChange);
  socket.on('records_changed', onChange);
  socket.on('connect_error', handleRefusal);
  socket.on('disconnect', handleRefusal);

  return () => {
    clearTimeout(reconnectionTimer);
    socket.off().disconnect();
  };
};
