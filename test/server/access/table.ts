import { randomBytes, randomUUID } from 'node:crypto';
import { listPickupDebts, payAtPickup } from '../../support/money';
import { act, addProduct, cartOf, orderAt, placeOrder, saveCard } from '../../support/orders';
import { plainPicture, storeApplication } from '../../support/stores';
import { addStaffCallers } from './cast';

const jpeg = await plainPicture().jpeg().toBuffer();

/**
 * A row says who may call a route, how to call it (`request`, given a scene) and a `stage` at
 * which the first of them succeeds. `driver` counts only once the order has one.
 */
const only = (who, stage, request) => ({ who, stage, request });
const everyone = { who: 'everyone' };
/** It concerns only the caller's own account, or what any customer may see. */
const signedIn = (request = () => ({})) => ({ who: 'signedIn', stage: 'placed', request });

/** On an order, staff may do whatever the owner may. */
const withStaff = who => (who.includes('owner') ? [...who, 'staff'] : who);

const onOrder = (who, stage, body) =>
  only(withStaff(who), stage, ({ order }) => ({
    params: { id: order.id },
    body: typeof body === 'function' ? body(order) : body,
  }));
const PARTIES = ['customer', 'owner', 'driver'];

/** Proposes the first line's own product, under the order's id. */
const createProposal = ({ id, items: [item] }) => ({
  id,
  itemId: item.id,
  productId: item.productId,
});

async function removeMostOfOrder({ people, shop, order }) {
  const { id: productId } = await addProduct(shop, { priceCents: 100 });
  await act(people.owner, 'proposeReplacement', order, { ...createProposal(order), productId });
  await act(people.customer, 'answerReplacement', order, { proposalId: order.id, accept: true });
}

const allowPickup = ({ shop }) =>
  shop.owner.call('updateStore', { params: shop.params, body: { allowsPickup: true } });

async function switchToPickup(fixture) {
  await allowPickup(fixture);
  await act(fixture.people.customer, 'switchToPickup', fixture.order);
}

const onStore = (parts = {}) =>
  only(['owner'], 'placed', ({ shop }) => ({
    params: { id: shop.store.id, sid: shop.section.id, pid: shop.products[0].id },
    ...parts,
    body: parts.body && { sectionId: shop.section.id, ...parts.body },
  }));

const checkout = only(['customer'], 'placed', ({ people, shop }) => ({
  headers: { 'idempotency-key': randomUUID() },
  body: cartOf(people.customer, shop),
}));

/** Approved drivers, on the order or not. */
const APPROVED = ['freeDriver', 'driver', 'releasedDriver'];
const asAnyDriver = only(
  [...APPROVED, 'unapprovedDriver', 'suspendedDriver'],
  'placed',
  () => ({}),
);

const handover = ({ shop }) => ({
  params: { id: shop.store.id },
  body: { storeId: shop.store.id, amountCents: 100 },
});
/** These need something that exists at only one stage, which `prepare` makes. */
const onHandover = {
  ...only(['owner', 'staff'], 'delivered', handover),
  prepare: scene => scene.people.driver.call('recordHandover', handover(scene)),
};
const onPickupDebt = {
  ...only(['releasedDriver'], 'ready', ({ debt }) => ({ params: { id: debt.id } })),
  async prepare(scene) {
    const driver = scene.people.releasedDriver;
    const fixture = await orderAt(scene.server, 'claimed', { shop: scene.shop, driver });
    await payAtPickup(fixture);
    await act(driver, 'releaseOrder', fixture.order);
    [scene.debt] = await listPickupDebts(driver);
  },
};
const onCall = who => ({
  ...only(who, 'claimed', ({ call }) => ({ params: { id: call.id } })),
  async prepare(scene) {
    scene.call ??= await act(scene.people.driver, 'startCall', scene.order, { to: 'customer' });
  },
});
const onVerification = {
  ...only(['customer'], 'placed', ({ verificationId }) => ({ params: { id: verificationId } })),
  async prepare(scene) {
    const { customer } = scene.people;
    await saveCard(customer, 'challenged');
    scene.verificationId = await placeOrder(customer, scene.shop, { paymentMethod: 'card' }).catch(
      error => error.details.verificationId,
    );
  },
};

const onStaff = (kind, getParams) => ({
  ...only([kind], 'placed', scene => ({ params: getParams(scene) })),
  prepare: addStaffCallers,
});

export const access = {
  health: everyone,
  ping: everyone,
  getTown: everyone,
  getPrivacyNotice: everyone,
  getTerms: everyone,
  requestCode: everyone,
  verifyCode: everyone,
  refreshTokens: everyone,
  signOut: everyone,

  getMe: signedIn(),
  updateMe: signedIn(),
  getIdentity: signedIn(),
  updateIdentity: signedIn(),
  previewDeletion: signedIn(),
  deleteMe: signedIn(),
  listAddresses: signedIn(),
  addAddress: signedIn(({ people }) => ({ body: { ...people.customer.address, id: undefined } })),
  deleteAddress: signedIn(({ people }) => ({ params: people.customer.address })),

  listStores: signedIn(({ shop: { store } }) => ({ query: { lat: store.lat, lng: store.lng } })),
  getStore: signedIn(({ shop }) => ({ params: shop.params })),
  resolveStoreLink: signedIn(({ shop }) => ({ query: { slug: shop.store.slug } })),
  getMenu: signedIn(({ shop }) => ({ params: shop.params })),
  applyAsStore: signedIn(({ server }) => ({ body: storeApplication(server) })),
  withdrawApplication: signedIn(),
  getOwnStore: only(['owner', 'staff', 'otherStore'], 'placed', () => ({})),
  updateStore: onStore({ body: { isOpen: false } }),
  uploadStoreLogo: onStore({ file: jpeg }),
  uploadStoreCover: onStore({ file: jpeg }),
  listStoreRatings: onStore(),
  addSection: onStore({ body: { name: 'Postres' } }),
  updateSection: onStore({ body: { name: 'Postres' } }),
  archiveSection: onStore(),
  addProduct: onStore({ body: { name: 'Flan', priceCents: 100 } }),
  updateProduct: onStore({ body: { priceCents: 100 } }),
  archiveProduct: onStore(),
  uploadProductPhoto: onStore({ file: jpeg }),
  removeProductPhoto: onStore(),
  importMenu: onStore({ file: Buffer.from('nombre,precio\nFlan,30\n') }),
  exportMenu: onStore(),
  getPayouts: onStore(),
  listStoreHandovers: { ...onStore(), who: ['owner', 'staff'] },

  // The owner typed these numbers.
  listStaff: { ...onStore(), showsPhonesOf: ['staff', 'invitee'] },
  inviteStaff: onStore({ body: { phone: '951 100 0000' } }),
  removeStaff: onStaff('owner', ({ shop, people }) => ({
    id: shop.store.id,
    sid: people.staff.staffId,
  })),
  acceptInvitation: onStaff('invitee', ({ people }) => ({ id: people.invitee.staffId })),
  declineInvitation: signedIn(() => ({ params: { id: randomUUID() } })),
  leaveWorkplace: signedIn(),

  quoteOrder: checkout,
  placeOrder: checkout,
  resolveOrderKey: signedIn(() => ({ headers: { 'idempotency-key': randomUUID() } })),
  listOrders: signedIn(),
  getOrder: onOrder(PARTIES, 'placed'),
  getOrderRoute: onOrder(['customer', 'driver'], 'claimed'),
  acceptOrder: onOrder(['owner'], 'placed', { prepMinutes: 20 }),
  rejectOrder: onOrder(['owner'], 'placed', { reason: 'Sin gas' }),
  extendOrder: onOrder(['owner'], 'preparing', { fromPrepMinutes: 20 }),
  readyOrder: onOrder(['owner'], 'preparing'),
  amendOrder: onOrder(['owner'], 'preparing', order => ({
    items: [{ id: order.items[0].id, qty: 1 }],
  })),
  proposeReplacement: onOrder(['owner'], 'preparing', createProposal),
  answerReplacement: {
    ...onOrder(['customer'], 'preparing', order => ({ proposalId: order.id, accept: true })),
    prepare: ({ people, order }) =>
      act(people.owner, 'proposeReplacement', order, createProposal(order)),
  },
  withdrawOrder: { ...onOrder(['customer'], 'preparing'), prepare: removeMostOfOrder },
  claimOrder: onOrder(APPROVED, 'ready'),
  // A release is safe to repeat, and its answer is empty.
  releaseOrder: onOrder(['driver', 'releasedDriver'], 'claimed'),
  pickUpOrder: onOrder(['driver'], 'claimed'),
  reportNobodyAtDoor: onOrder(['driver'], 'picked_up'),
  deliverOrder: onOrder(['driver'], 'picked_up', order => ({
    cashCollectedCents: order.totalCents,
  })),
  cancelOrder: onOrder(['customer'], 'placed'),
  correctAddress: onOrder(['customer'], 'placed', { text: 'Hidalgo 241' }),
  answerDoor: onOrder(['customer'], 'picked_up'),
  reportCannotPrepare: onOrder(['owner'], 'preparing', {}),
  reportRefusalToPay: onOrder(['driver'], 'picked_up'),
  switchToPickup: { ...onOrder(['customer'], 'ready'), prepare: allowPickup },
  markCollected: { ...onOrder(['owner'], 'ready', {}), prepare: switchToPickup },
  // These three wait for a timer, but a repeat on a cancelled order succeeds at once.
  reportNotCollected: onOrder(['owner'], 'cancelled'),
  stopWaitingForDriver: onOrder(['customer', 'owner'], 'cancelled'),
  giveUpAtDoor: onOrder(['driver'], 'returning'),
  handBackReturn: onOrder(['driver'], 'returning'),
  confirmReturn: onOrder(['owner'], 'returning'),
  disputeReturn: onOrder(['owner'], 'returning', {}),
  rateOrder: onOrder(['customer'], 'delivered', { stars: 1 }),
  listOwnReports: signedIn(({ order }) => ({ params: { id: order.id } })),
  reportProblem: onOrder(PARTIES, 'claimed', { reason: 'other', note: 'Algo pasó' }),

  applyAsDriver: signedIn(() => ({ body: { vehicle: 'car' } })),
  getDriver: asAnyDriver,
  updateDriver: only(APPROVED, 'placed', () => ({ body: { online: true } })),
  listOffers: asAnyDriver,
  listReleases: signedIn(),
  getEarnings: asAnyDriver,
  recordHandover: { ...only(['driver'], 'delivered', handover), refusedWith: [403, 404, 409] },
  confirmHandover: onHandover,
  disputeHandover: onHandover,
  withdrawHandover: { ...onHandover, who: ['driver'] },
  recordCashReceived: only(['owner', 'staff'], 'delivered', ({ shop, people }) => ({
    params: { id: shop.store.id, hid: randomUUID() },
    body: { driverId: people.driver.id, amountCents: 100 },
  })),
  listHandovers: signedIn(),
  confirmPickupPayment: only(['owner', 'staff'], 'claimed', ({ order, people }) => ({
    params: { id: order.id },
    body: { driverId: people.driver.id, amountCents: order.subtotalCents },
  })),
  listPickupDebts: signedIn(),
  confirmPickupRepayment: onPickupDebt,

  getCard: signedIn(),
  openCardPage: signedIn(),
  removeCard: signedIn(),
  getCardVerification: onVerification,
  cancelCardVerification: onVerification,

  setPushToken: signedIn(() => ({ body: { token: `up${randomBytes(16).toString('hex')}` } })),
  listMissedNotices: signedIn(),
  acknowledgeNotices: signedIn(() => ({ body: { ids: [randomUUID()] } })),
  listUnreadCounts: signedIn(),
  listMessages: onOrder(PARTIES, 'placed'),
  sendMessage: onOrder(PARTIES, 'placed', () => ({ id: randomUUID(), body: 'Hola' })),
  markMessagesRead: onOrder(PARTIES, 'placed', { position: 1 }),

  startCall: onOrder(PARTIES, 'claimed', { to: 'driver' }),
  listCalls: signedIn(),
  answerCall: onCall(['customer']),
  endCall: onCall(['customer', 'driver']),
};
