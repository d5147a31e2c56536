import type { ComponentType } from 'react';

/** Native backdrops. Each fills its parent, behind the parent's other children. */
export interface Surfaces {
  /** Frosted white on iOS, solid white elsewhere. */
  Frost: ComponentType<{ blur: number }>;
  /** From the top left corner to the bottom right. */
  Gradient: ComponentType<{ colors: string[] }>;
}
