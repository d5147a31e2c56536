export interface DemoPerson {
  name: string;
  phone: string;
  role: 'customer' | 'store' | 'driver';
}

/** The accounts behind the one-click sign-ins. Plain data, since the browser page imports it too. */
export const demoPeople = {
  customer: { name: 'Lucía Hernández', phone: '+529515550101', role: 'customer' },
  owner: { name: 'Guadalupe Ramírez', phone: '+529515550102', role: 'store' },
  driver: { name: 'Beto Cruz', phone: '+529515550103', role: 'driver' },
  secondDriver: { name: 'Marisol Vega', phone: '+529515550104', role: 'driver' },
} as const satisfies Record<string, DemoPerson>;

/** The store of `demoPeople.owner`. */
export const demoStoreName = 'Taquería Doña Lupe';
