import type { ChangeNotices } from '../services/changeNotices';

export function createSocketNotices(baseUrl: string): ChangeNotices {
  const socketUrl = `${baseUrl.replace(/^http/, 'ws')}/sync/events`;
  return {
    listen: (token, onNotice, signal) =>
      new Promise((resolve) => {
        const socket = new WebSocket(socketUrl);
        const closeSocket = (): void => socket.close();
        signal.addEventListener('abort', closeSocket);
        socket.onopen = () => {
          // Android ignores `close` while the socket is still connecting.
          if (signal.aborted) return closeSocket();
          // A token in the URL would end up in access logs.
          socket.send(token);
        };
        socket.onmessage = onNotice;
        socket.onclose = () => {
          signal.removeEventListener('abort', closeSocket);
          resolve();
        };
      }),
  };
}
