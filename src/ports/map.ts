import type { ComponentType } from 'react';

export type MapSurface = ComponentType;
