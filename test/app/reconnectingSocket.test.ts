import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { scheduleWithJsTimer } from '../../platform/jsTimer';
import { setPorts } from '../../src/services/core/ports';
import { ReconnectingSocket } from '../../src/services/core/ReconnectingSocket';

let attempts, owner, socket;

beforeEach(() => {
  vi.useFakeTimers();
  attempts = [];
  setPorts({
    scheduleTask: scheduleWithJsTimer,
    openSocket(_, listeners) {
      attempts.push({ ...listeners, at: Date.now(), send: vi.fn(), close: vi.fn() });
      return attempts.at(-1);
    },
  });
  owner = { onOpen: vi.fn(), onFailure: vi.fn(), onEvent: vi.fn() };
  socket = new ReconnectingSocket({ tokens: { accessToken: 'token' } }, owner);
  socket.connectNow();
});
afterEach(() => vi.useRealTimers());

test('it backs off to 15 s at most, and never gives up', () => {
  while (attempts.length < 2_000) {
    attempts.at(-1).onClose('lost');
    expect(vi.getTimerCount()).toBe(1);
    vi.advanceTimersToNextTimer();
  }
  const waits = attempts.slice(1).map(({ at }, index) => at - attempts[index].at);
  expect(waits[0]).toBeLessThanOrEqual(500);
  expect(Math.min(...waits.slice(5))).toBeGreaterThanOrEqual(7_500);
  expect(Math.max(...waits)).toBeLessThanOrEqual(15_000);
});

test('a drop that the next attempt mends raises no banner', () => {
  attempts[0].onOpen();
  attempts[0].onClose('lost');
  expect(socket.send('driver:position', {})).toBe(false);
  vi.advanceTimersToNextTimer();
  attempts[1].onOpen();
  expect(socket.send('driver:position', {})).toBe(true);
  expect(owner.onFailure).not.toHaveBeenCalled();
});

test('unanswered calls replace a socket that only looks open, but not in a loop', () => {
  attempts[0].onOpen();
  socket.replaceIfOpen();
  expect(attempts[0].close).toHaveBeenCalled();
  attempts[1].onOpen();
  socket.replaceIfOpen();
  expect(attempts).toHaveLength(2);
});

test('once stopped, it makes no more attempts', () => {
  attempts[0].onClose('lost');
  socket.stop();
  socket.connectNow();
  vi.runAllTimers();
  expect(attempts).toHaveLength(1);
});
