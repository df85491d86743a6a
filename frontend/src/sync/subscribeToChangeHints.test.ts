import { createApiClient } from '../api/createApiClient';
import { subscribeToChangeHints } from './subscribeToChangeHints';

let openSocket, unsubscribe;
beforeEach(() => {
  jest.useFakeTimers();
  openSocket = jest.fn(() => ({ close() {} }));
  unsubscribe = subscribeToChangeHints(openSocket, createApiClient('http://127.0.0.1'), () => {});
});
afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

/** Delivers the hint that the server sends on connection, and closes after `durationMs`. */
function runConnection(durationMs) {
  const socket = openSocket.mock.results.at(-1).value;
  socket.onmessage();
  jest.advanceTimersByTime(durationMs);
  socket.onclose();
}

function runShortConnections(connectionCount) {
  for (let index = 0; index < connectionCount; index += 1) {
    runConnection(0);
    jest.advanceTimersToNextTimer();
  }
}

it('backs off when each connection closes after its first hint', () => {
  runShortConnections(3);
  runConnection(0);
  jest.advanceTimersByTime(1000);
  expect(openSocket).toHaveBeenCalledTimes(4);
});

it('reconnects within a second after a connection that lasted a minute', () => {
  runShortConnections(3);
  runConnection(60_000);
  jest.advanceTimersByTime(1000);
  expect(openSocket).toHaveBeenCalledTimes(5);
});
