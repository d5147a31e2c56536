import { create } from 'zustand';

export const useAccount = create(() => ({ isSignedIn: false }));
