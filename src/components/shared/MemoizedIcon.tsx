import type { LucideIcon, LucideProps } from 'lucide-react-native';
import { memo } from 'react';

/** Lucide does not memoize its icons, so each render of a parent would rebuild every SVG shape. */
export const MemoizedIcon = memo(function MemoizedIconBody({
  icon: Icon,
  ...iconProps
}: LucideProps & { icon: LucideIcon }) {
  return <Icon {...iconProps} />;
});
