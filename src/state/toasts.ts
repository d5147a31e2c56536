import { create } from 'zustand';
import type { Tone } from '../theme';

export interface Toast {
  id: number;
  message: string;
  tone: Tone;
}

export const useToasts = create<{ current?: Toast }>(() => ({}));

let lastId = 0;

/** For news that needs no action. A newer toast replaces the one on show. */
export function showToast(message: string, tone: Tone = 'green'): void {
  useToasts.setState({ current: { id: ++lastId, message, tone } });
}

export function hideToast(): void {
  useToasts.setState({ current: undefined });
}
