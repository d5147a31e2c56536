import { randomUUID } from 'node:crypto';
import type { Vehicle } from '@huacal/contract';
import { decideOnDriver } from '@huacal/server/accounts/driverApproval';
import { decideOnStore } from '@huacal/server/accounts/storeApproval';
import { submitCardPage } from '../cards';
import type { DevServer } from '../server';
import { signInByInbox } from '../server/apiClient';
import type { DoorFinder } from './doorways';
import { demoPeople } from './people';
import { demoStores, type DemoStore } from './stores';

interface Person {
  name: string;
  phone: string;
}

const NEIGHBOURS = [
  {
    name: 'Mariana Ortiz',
    phone: '+529515550131',
    near: [420, 760],
    reference: 'Casa azul de dos pisos',
  },
  {
    name: 'Jorge Santiago',
    phone: '+529515550132',
    near: [-980, -520],
    reference: 'Frente a la cancha',
  },
  {
    name: 'Paola Reyes',
    phone: '+529515550133',
    near: [1980, 160],
    reference: 'Tocar fuerte, no hay timbre',
  },
] as const;

/** Signs everyone up through the API, as their phones would, and approves them as the operator would. */
export async function settleTownsfolk({ url, ctx }: DevServer, doorNear: DoorFinder) {
  async function signUp({ name, phone }: Person) {
    const { call } = await signInByInbox(url, phone, { language: 'es', deviceKey: randomUUID() });
    await call('updateMe', { body: { name } });
    return call;
  }

  async function openStore({ owner, near, menu, ...demo }: DemoStore) {
    const call = await signUp(owner);
    const { name, category, hours, deliveryFeeCents, minOrderCents, acceptsCard } = demo;
    const { text: addressText, ...point } = doorNear(...near);
    const terms = { hours, deliveryFeeCents, minOrderCents, acceptsCard, isOpen: true };
    const store = await call('applyAsStore', {
      body: { name, category, addressText, ...point, ...terms },
    });
    await ctx.db.transaction(tx => decideOnStore(ctx, tx, store.id, { approval: 'approved' }));

    const params = { id: store.id };
    const products = [];
    for (const [heading, items] of Object.entries(menu)) {
      const section = await call('addSection', { params, body: { name: heading } });
      for (const item of items) {
        products.push(
          await call('addProduct', { params, body: { ...item, sectionId: section.id } }),
        );
      }
    }
    return { call, store, products };
  }

  async function hireDriver(person: Person, vehicle: Vehicle) {
    const call = await signUp(person);
    await call('applyAsDriver', { body: { vehicle } });
    const { id } = await call('getMe');
    await ctx.db.transaction(tx => decideOnDriver(ctx, tx, id, 'approved'));
    return { call };
  }

  async function houseNeighbour({
    near: [east, north],
    reference,
    ...person
  }: (typeof NEIGHBOURS)[number]) {
    const call = await signUp(person);
    await submitCardPage((await call('openCardPage')).url, 'approves');
    await call('getCard');
    const body = { label: 'Casa', reference, ...doorNear(east, north) };
    return { call, address: await call('addAddress', { body }), hasCard: true };
  }

  // She has no card, since one works only from the phone that saved it.
  async function houseCustomer() {
    const call = await signUp(demoPeople.customer);
    await call('addAddress', {
      body: {
        label: 'Trabajo',
        reference: 'Segundo piso, dejar en recepción',
        ...doorNear(260, -60),
      },
    });
    const body = {
      label: 'Casa',
      reference: 'Portón verde, junto a la tortillería',
      ...doorNear(-620, 640),
    };
    return { call, address: await call('addAddress', { body }), hasCard: false };
  }

  return {
    owners: await Promise.all(demoStores.map(openStore)),
    drivers: await Promise.all([
      hireDriver(demoPeople.driver, 'motorbike'),
      hireDriver(demoPeople.secondDriver, 'bike'),
    ]),
    customers: await Promise.all([houseCustomer(), ...NEIGHBOURS.map(houseNeighbour)]),
  };
}

export type Townsfolk = Awaited<ReturnType<typeof settleTownsfolk>>;
