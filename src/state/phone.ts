import { create } from 'zustand';

export type TestOrderStatus = 'idle' | 'waiting' | 'ringing' | 'finished' | 'failed';

export const useTestOrder = create<{ status: TestOrderStatus }>(() => ({ status: 'idle' }));

/** True while a driver on shift has no recent fix. */
export const useGpsStatus = create(() => ({ isLost: false }));
