import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { IconDisc } from './Discs';
import { Column } from './Stacks';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action & { busy?: boolean; disabled?: boolean };
  children?: ReactNode;
}

/** Below this window height, the full size would push the action behind the tab bar. */
const COMPACT_BELOW_DP = 700;

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({
  icon,
  tone = 'brand',
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  const isCompact = useWindowDimensions().height < COMPACT_BELOW_DP;
  return (
    <Column gap="lg" style={[styles.state, isCompact && styles.compact]}>
      <IconDisc icon={icon} tone={tone} size={isCompact ? 72 : 100} />
      <Column gap="sm" style={styles.words}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="muted" align="center">
            {message}
          </AppText>
        ) : null}
      </Column>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  compact: { padding: space.md },
  words: { alignSelf: 'stretch' },
  action: { minWidth: 200, maxWidth: '100%' },
});
