import { act, screen, waitFor } from '@testing-library/react-native';
import { layOut, openApp, press, sees, type, withServer } from './support/app';
import { readInbox } from './support/ports';

const town = withServer();

test('acceptance 1: a new number signs in, gives a name and reaches Home', async () => {
  const phone = openApp(town);
  await type('Phone number', '951 123 4567');
  await press('button', 'Continue');
  await sees('Enter your code');
  const [{ text }] = await readInbox(town.url, '+529511234567');
  await type(/6.digit/, text.match(/\d{6}/)[0]);
  await type('Name', 'Lucía');
  await press('button', 'Continue');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(JSON.parse(await phone.secrets.read('tokens'))).toHaveProperty('refreshToken');
});

test('a customer fills a cart and reaches Checkout', async () => {
  openApp(town, 'customer');
  await sees('Deliver to Casa');
  layOut();
  await press('button', new RegExp(town.store.name));
  await press('button', /^Add.*Tacos al pastor/);
  await press('button', /^View cart/);
  await press('button', /^Continue/);
  await sees('Place order');
});

test('a customer follows an order, and a socket event moves it on', async () => {
  const phone = openApp(town, 'customer');
  await press('tab', /^Orders/);
  await press('button', /Track/);
  await sees('OpenStreetMap');
  layOut();
  expect(await screen.findByLabelText('Driver on the map')).toBeOnTheScreen();

  const { order } = town;
  const deliveredAt = new Date().toISOString();
  act(() => {
    phone.emit('order:changed', {
      ...order,
      roles: ['customer'],
      status: 'delivered',
      deliveredAt,
      version: order.version + 1,
    });
  });
  expect(await screen.findByRole('radio', { name: '5 stars' })).toBeOnTheScreen();
});

test("an owner's phone rings for a new order, and shows the menu and payouts", async () => {
  const phone = openApp(town, 'owner');
  await sees(town.newOrder.code);
  await waitFor(() => expect(phone.alarm.ring).toHaveBeenCalled());
  await press('tab', 'Menu');
  await sees('Tacos al pastor');
  await press('tab', /^Payouts/);
  await sees('commission');
  await press('tab', 'Profile');
  await sees('Sign out');
});

test('a driver is located in the background, and calls the customer', async () => {
  const phone = openApp(town, 'driver');
  await press('tab', /^Delivery/);
  await sees('Portón verde');
  expect(phone.location.watch).toHaveBeenCalled();
  expect(phone.background.keepAlive).toHaveBeenLastCalledWith(
    ['location', 'listening'],
    expect.anything(),
    expect.objectContaining({ title: 'Huacal has stopped' }),
  );

  await press('button', 'Call the customer');
  await waitFor(() => expect(phone.voice.setSound).toHaveBeenLastCalledWith('ringback'));
  await press('button', 'Hang up');
  expect(phone.voice.setSound).toHaveBeenLastCalledWith('off');
  await press('tab', /^Earnings/);
  await sees('tips');
});
