import { keptSlice } from '../services/core/kept';
import type { QueuedEdit } from '../services/store/editQueue';

/** The owner's edits that the server has not taken yet, oldest first. */
export const useStoreEdits = keptSlice<{ queue: QueuedEdit[] }>('storeEdits', 1, () => ({
  queue: [],
}));
