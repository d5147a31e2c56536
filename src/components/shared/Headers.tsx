import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getPorts } from '../../services/core/ports';
import { palette, size, space } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stacks';

interface BandProps {
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  compact?: boolean;
  /** The white row under the heading. */
  children?: ReactNode;
}

/** The flat orange band atop each role's first tab. */
export function Band({ title, leading, trailing, compact, children }: BandProps) {
  const { top } = useSafeAreaInsets();
  const paddingTop = top + (compact ? space.sm : space.md);
  return (
    <Column gap="md" style={[styles.band, compact && styles.compactBand, { paddingTop }]}>
      {title !== undefined && (
        <Row gap="md">
          {leading}
          <AppText role="heading" variant="heading" color="white" grow numberOfLines={2}>
            {title}
          </AppText>
          {trailing}
        </Row>
      )}
      {children}
    </Column>
  );
}

interface GlassHeaderProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  /** False on a tab, which has nowhere to go back to. */
  back?: boolean;
}

/** The frosted header of an inner screen. */
export const GlassHeader = memo(function GlassHeaderBody({
  title,
  subtitle,
  trailing,
  back = true,
}: GlassHeaderProps) {
  const { top } = useSafeAreaInsets();
  const { Frost } = getPorts().surfaces;
  return (
    <View style={[styles.glass, { paddingTop: top }]}>
      <Frost blur={20} />
      <Row style={styles.bar}>
        {back && <BackButton />}
        <Column grow>
          <AppText role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {trailing}
      </Row>
    </View>
  );
});

/** The round white button that goes back. */
export const BackButton = memo(function BackButtonBody() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return <IconButton icon={ArrowLeft} label={t('back')} onPress={() => navigation.goBack()} />;
});

const styles = StyleSheet.create({
  band: { padding: space.lg, backgroundColor: palette.brand },
  compactBand: { paddingBottom: space.sm },
  glass: { borderBottomWidth: 1, borderBottomColor: palette.hairline },
  bar: { minHeight: size.header, paddingHorizontal: space.lg },
});
