import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useLayoutShift } from '../../hooks/shared/useLayoutShift';
import { useLink } from '../../state/link';
import { palette, radius, size, space, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { IconButton } from './IconButton';
import { MemoizedIcon } from './MemoizedIcon';
import { Column, Row } from './Stacks';

export const toneIcons: Record<Tone, LucideIcon> = {
  brand: Info,
  green: CircleCheck,
  amber: TriangleAlert,
  red: CircleAlert,
  neutral: Info,
};

interface BannerProps {
  tone?: Tone;
  title?: string;
  message?: string;
  icon?: LucideIcon;
  action?: Action & { busy?: boolean; disabled?: boolean };
  onDismiss?: () => void;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A tinted notice that stays in the page, for anything that needs reading or acting on. */
export function Banner({
  tone = 'amber',
  title,
  message,
  icon = toneIcons[tone],
  action,
  onDismiss,
  children,
  style,
}: BannerProps) {
  const { t } = useTranslation();
  const { text, wash, edge } = tones[tone];
  useLayoutShift();
  return (
    <Column
      role={tone === 'red' ? 'alert' : 'status'}
      aria-live="polite"
      gap="sm"
      style={[styles.banner, { backgroundColor: wash, borderColor: edge }, style]}
    >
      <Row top>
        <MemoizedIcon icon={icon} size={size.smallIcon} color={palette[text]} />
        <Column grow gap="xxs">
          {title ? (
            <AppText variant="caption" weight="bold" color={text}>
              {title}
            </AppText>
          ) : null}
          {message ? (
            <AppText variant="caption" color={text}>
              {message}
            </AppText>
          ) : null}
        </Column>
        {onDismiss && (
          <IconButton
            icon={X}
            variant="plain"
            label={t('dismiss')}
            onPress={onDismiss}
            style={styles.dismiss}
          />
        )}
      </Row>
      {children}
      {action && <Button {...action} variant="quiet" compact />}
    </Column>
  );
}

/** The amber strip under a header while the server cannot be reached. */
export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const status = useLink(link => link.status);
  if (status === 'online') {
    return null;
  }
  return (
    <Row role="status" aria-live="polite" style={[styles.offline, style]}>
      <WifiOff size={size.smallIcon} color={palette.amber} />
      <AppText variant="caption" weight="medium" color="amber" grow>
        {t(`link.${status}`)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: space.md, borderRadius: radius.photo, borderWidth: 1 },
  dismiss: { marginVertical: -14, marginRight: -space.md },
  offline: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: palette.amberTint,
  },
});
