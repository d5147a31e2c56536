import { act, createElement } from 'react';
import { create } from 'react-test-renderer';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { runWithoutModals, useModalLock } from '../../src/hooks/shared/useModalLock';

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);

let renderer;

function OpenSheet() {
  const { hasLock, modalProps } = useModalLock(true);
  return hasLock ? createElement('Modal', modalProps) : null;
}

const getModalProps = () => renderer.toJSON()?.props;
const finishDismissal = () => act(async () => getModalProps().onDismiss());
const runTimers = () => act(async () => vi.runAllTimers());

const startPick = showPicker =>
  act(async () => {
    runWithoutModals(showPicker).catch(() => {});
  });

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  renderer = await act(async () => create(createElement(OpenSheet)));
});

afterEach(async () => {
  await act(async () => renderer.unmount());
  await runTimers();
});

test("a picker is presented only after the open sheet's native dismissal", async () => {
  const showPicker = vi.fn(async () => {});
  await startPick(showPicker);
  expect(getModalProps().isVisible).toBe(false);
  expect(showPicker).not.toHaveBeenCalled();

  await finishDismissal();
  expect(showPicker).toHaveBeenCalledOnce();
});

test.each([
  ['resolves', () => Promise.resolve()],
  ['rejects', () => Promise.reject(new Error('The picker failed.'))],
])('the sheet returns after the dismissal of a picker that %s', async (_name, showPicker) => {
  await startPick(showPicker);
  await finishDismissal();
  expect(getModalProps()).toBeUndefined();

  await runTimers();
  expect(getModalProps().isVisible).toBe(true);
});
