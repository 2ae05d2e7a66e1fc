import { createSocketNotices } from './createSocketNotices';

/** Like Android's, it ignores `close` until it has opened. */
class SlowSocket {
  isOpen = false;
  onopen = () => {};
  send = jest.fn();

  finishConnecting() {
    this.isOpen = true;
    this.onopen();
  }

  close() {
    this.isOpen = false;
  }
}

function startListening(signal: AbortSignal) {
  const socket = new SlowSocket();
  Object.assign(globalThis, { WebSocket: jest.fn(() => socket) });
  void createSocketNotices('https://api.example.com').listen('token', () => {}, signal);
  return socket;
}

test('sends the token once the socket is open', () => {
  const socket = startListening(new AbortController().signal);

  socket.finishConnecting();

  expect(socket.send.mock.calls).toEqual([['token']]);
});

test('closes a socket that opens after the abort', () => {
  const controller = new AbortController();
  const socket = startListening(controller.signal);
  controller.abort();

  socket.finishConnecting();

  expect(socket.isOpen).toBe(false);
});
