import { expect, test, vi } from 'vitest';
import { setPorts } from '../../src/services/core/ports';
import { canAcknowledge } from '../../src/services/notices/showNotice';

vi.mock('react-native', () => ({ AppState: { currentState: 'active' } }));

test.each([
  [true, true],
  [false, false],
])(
  'with notifications allowed: %s, a reassignment after pickup cancels its SMS: %s',
  async (isAllowed, expected) => {
    setPorts({ push: { isAllowed: async () => isAllowed } });
    expect(await canAcknowledge({ kind: 'bag_to_hand_over', role: 'driver' })).toBe(expected);
  },
);
