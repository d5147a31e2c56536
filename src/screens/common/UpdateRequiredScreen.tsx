import type { UpdateRequirement } from '@huacal/contract';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText, Banner, EmptyState } from '../../components/shared';
import { useUpdateLink } from '../../hooks/shared/useUpdateLink';
import { palette, space } from '../../theme';

/** Replaces every other screen while the server rejects this build. It changes no stored state. */
export function UpdateRequiredScreen({ requirement }: { requirement: UpdateRequirement }) {
  const { t } = useTranslation('update');
  const { openLink, hasFailed } = useUpdateLink(requirement);
  return (
    <SafeAreaView style={styles.page}>
      <StatusBar barStyle="dark-content" />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <EmptyState
          icon={Download}
          title={t('title')}
          message={t('message')}
          action={openLink && { label: t('action'), onPress: openLink }}
        >
          {(!openLink || hasFailed) && (
            <AppText role="status" weight="bold" align="center">
              {t('noLink')}
            </AppText>
          )}
        </EmptyState>
        <Banner tone="neutral" message={t('dataPreserved')} />
        <AppText variant="caption" color="muted" align="center" selectable>
          {t('contact', { contact: requirement.operatorContact })}
        </AppText>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.white },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
});
