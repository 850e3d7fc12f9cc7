export interface Network {
  /**
   * Reports the current state and each change. An unknown state counts as
   * online. Returns the function that unsubscribes.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Also called when the connection fails to open. */
  onClose: (closeCode: number | undefined) => void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export type OpenSocket = (url: string, listeners: SocketListeners) => Socket;

/** Opens a socket on the runtime's global WebSocket. */
export function openWebSocket(url: string, listeners: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.addEventListener('open', listeners.onOpen);
  socket.addEventListener('message', event => listeners.onMessage(event.data));
  socket.addEventListener('close', event => listeners.onClose(event.code));
  return socket;
}
