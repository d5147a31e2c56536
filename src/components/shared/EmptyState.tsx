import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({
  icon,
  tone = 'brand',
  title,
  message,
  action,
  children,
}: EmptyStateProps) {
  return (
    <Column gap="lg" style={styles.state}>
      <IconDisc icon={icon} tone={tone} size={100} />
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
  words: { alignSelf: 'stretch' },
  action: { minWidth: 200, maxWidth: '100%' },
});
