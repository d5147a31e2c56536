// Swiping the app away on Android unmounts the React tree while the foreground service keeps the process.
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '../../App';
import { api } from '../../src/services/core/api';
import { endSignIn } from '../../src/services/core/tokens';
import { getEntries } from '../../src/services/outbox/entries';
import { queueEdit } from '../../src/services/store/edits.service';
import { openApp, sees, withServer } from './support/app';

const town = withServer();

async function openAndUnmountApp(user, expectedNeeds) {
  const ports = openApp(town, user);
  await waitFor(() => expect(getKeepAliveNeeds(ports)).toEqual(expectedNeeds));
  await screen.findByRole('tab', { name: 'Profile' });
  screen.unmount();
  return ports;
}

const getKeepAliveNeeds = ports => ports.background.keepAlive.mock.lastCall?.[0];

const createOrderEvent = changes => ({ ...town.newOrder, roles: ['store'], ...changes });

test('after an unmount, a new order still rings', async () => {
  const ports = await openAndUnmountApp('owner', ['listening']);
  await waitFor(() => expect(ports.alarm.ring).toHaveBeenCalled());

  ports.emit('order:changed', createOrderEvent({ id: ports.device.randomId() }));

  expect(ports.alarm.ring.mock.lastCall[0].title).toBe('2 orders await your answer');
  expect(getKeepAliveNeeds(ports)).toEqual(['listening']);
});

test('after an unmount, an edit made offline is still sent', async () => {
  const { network } = openApp(town, 'owner');
  await screen.findByRole('tab', { name: 'Profile' });
  const { httpAdapter } = network;
  network.httpAdapter = () => Promise.reject(new Error('Network Error'));
  const edit = { kind: 'updateStore', id: 'settings', changes: { minOrderCents: 1_000 } };
  await act(async () => queueEdit({ edit, subject: 'Settings' }));
  await waitFor(() => expect(getEntries()).toMatchObject([{ isStalled: true }]));

  screen.unmount();
  network.httpAdapter = httpAdapter;

  await waitFor(() => expect(getEntries()).toEqual([]));
  expect(await api('getOwnStore')).toMatchObject(edit.changes);
});

/** Returns the ports, and the set of location watchers that are currently active. */
async function openDriverApp() {
  const watchers = new Set();
  const ports = openApp(town, 'driver');
  ports.location.watch.mockImplementation(listener => {
    watchers.add(listener);
    return () => watchers.delete(listener);
  });
  await waitFor(() => expect(getKeepAliveNeeds(ports)).toEqual(['location', 'listening']));
  return { ports, watchers };
}

test("after an unmount, the driver's location is still watched", async () => {
  const { ports, watchers } = await openDriverApp();

  screen.unmount();

  expect(watchers.size).toBe(1);
  expect(getKeepAliveNeeds(ports)).toEqual(['location', 'listening']);
});

test('signing out stops the location watcher and the foreground service', async () => {
  const { ports, watchers } = await openDriverApp();

  await act(endSignIn);

  expect(watchers.size).toBe(0);
  expect(getKeepAliveNeeds(ports)).toEqual([]);
});

test('a call that rings after an unmount is on screen after the next mount', async () => {
  const ports = await openAndUnmountApp('customer', ['listening']);

  ports.emit('call:changed', {
    id: ports.device.randomId(),
    orderId: town.order.id,
    orderCode: town.order.code,
    direction: 'incoming',
    status: 'ringing',
    ownRole: 'customer',
    other: { role: 'driver', name: 'Beto Ramírez' },
  });
  render(<App ports={ports} />);

  await sees('Incoming call');
});
