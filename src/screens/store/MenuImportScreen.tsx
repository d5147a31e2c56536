import { FlashList } from '@shopify/flash-list';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DashedWell } from '../../components/store/DashedWell';
import { ImportChangeRow } from '../../components/store/menu/ImportChangeRow';
import { ImportGuide } from '../../components/store/menu/ImportGuide';
import { ImportSummary } from '../../components/store/menu/ImportSummary';
import {
  AppText,
  Banner,
  Button,
  Column,
  GlassHeader,
  IconDisc,
  Row,
  Screen,
  SkeletonList,
  useBottomInset,
} from '../../components/shared';
import { useMenuImport } from '../../hooks/store/useMenuImport';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOnline } from '../../state/link';
import { space } from '../../theme';

export function MenuImportScreen({ navigation }: ScreenProps<'MenuImport'>) {
  const { t } = useTranslation(['catalog', 'common']);
  const { file, report, readFailure, readAgain, ...job } = useMenuImport(() => navigation.goBack());
  const isOnline = useIsOnline();
  const paddingBottom = useBottomInset();

  const footer = report && report.changes.length + report.faulty > 0 && (
    <>
      {job.saveFailure ? <Banner tone="red" message={job.saveFailure} /> : null}
      <Button
        label={t('import.action')}
        busy={job.isSaving}
        disabled={!isOnline || report.faulty > 0}
        reason={t(isOnline ? 'import.fixFirst' : 'common:needsConnection')}
        onPress={job.confirm}
      />
    </>
  );

  return (
    <Screen scroll={false} header={<GlassHeader title={t('import.title')} />} footer={footer}>
      <FlashList
        data={report?.changes ?? []}
        renderItem={({ item }) => <ImportChangeRow change={item} />}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <Column gap="md" style={styles.top}>
            <DashedWell>
              <Row gap="md">
                <IconDisc icon={FileSpreadsheet} square />
                <Column grow>
                  <AppText weight="bold" numberOfLines={2}>
                    {file?.name ?? t('import.invite')}
                  </AppText>
                  {!report && (
                    <AppText variant="caption" color="muted">
                      {t('import.limits')}
                    </AppText>
                  )}
                </Column>
              </Row>
              <Button
                variant={file ? 'quiet' : 'main'}
                compact
                label={t(file ? 'import.pickAnother' : 'import.pick')}
                busy={job.isReading}
                disabled={!isOnline || job.isSaving}
                onPress={job.pick}
              />
            </DashedWell>
            {readFailure ? (
              <Banner
                tone="red"
                message={readFailure}
                action={readAgain && { label: t('common:retry'), onPress: readAgain }}
              />
            ) : null}
            {job.isReading && <SkeletonList rows={3} />}
            {report ? <ImportSummary report={report} /> : !job.isReading && <ImportGuide />}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { padding: space.lg, paddingBottom: space.sm },
});
