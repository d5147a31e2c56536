import type { Surfaces } from '../../../src/ports/surfaces';

const backdrop = { position: 'absolute', inset: 0, zIndex: -1, borderRadius: 'inherit' } as const;
const frost = { ...backdrop, background: 'rgba(255, 255, 255, 0.85)' };

export const surfaces: Surfaces = {
  Frost: ({ blur }) => <div style={{ ...frost, backdropFilter: `blur(${blur}px)` }} />,
  Gradient: ({ colors }) => (
    <div style={{ ...backdrop, background: `linear-gradient(to bottom right, ${colors})` }} />
  ),
};
