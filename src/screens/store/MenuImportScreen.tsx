import type { ImportChange, ImportRowNote } from '@huacal/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  Column,
  GlassHeader,
  List,
  RuledHeading,
  Screen,
  Segments,
  SkeletonList,
  ToggleRow,
  useBottomInset,
} from '../../components/shared';
import { ImportChangeRow } from '../../components/store/menu/ImportChangeRow';
import { ImportColumnQuestion } from '../../components/store/menu/ImportColumnQuestion';
import { ImportColumnsCard } from '../../components/store/menu/ImportColumnsCard';
import { ImportFilePicker } from '../../components/store/menu/ImportFilePicker';
import { ImportGuide } from '../../components/store/menu/ImportGuide';
import { ImportNoteRow } from '../../components/store/menu/ImportNoteRow';
import { ImportCounts, ImportSummary } from '../../components/store/menu/ImportSummary';
import { useMenuImport } from '../../hooks/store/useMenuImport';
import type { ScreenProps } from '../../navigation/routes';
import { useIsOnline } from '../../state/link';
import { space } from '../../theme';

const LIST_NAMES = ['faults', 'changes', 'omitted'] as const;

export function MenuImportScreen({ navigation }: ScreenProps<'MenuImport'>) {
  const { t } = useTranslation(['catalog', 'common']);
  const { layout, question, report, readFailure, readAgain, ...job } = useMenuImport(() =>
    navigation.goBack(),
  );
  const [chosenList, setChosenList] = useState<(typeof LIST_NAMES)[number]>();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomInset();

  const isLocked = !isOnline || job.isReading || job.isSaving;
  const lists = LIST_NAMES.map(value => ({
    value,
    label: t(`import.lists.${value}`),
    items: report?.[value] ?? [],
  })).filter(({ items }) => items.length > 0);
  const list = lists.find(({ value }) => value === chosenList) ?? lists[0];

  const footer = report && report.changes.length > 0 && (
    <>
      {job.saveFailure ? <Banner tone="red" message={job.saveFailure} /> : null}
      {report.faulty > 0 && (
        <ToggleRow
          label={t('import.skipFaulty', { count: report.faulty })}
          value={job.skipFaulty}
          disabled={job.isSaving}
          onChange={job.setSkipFaulty}
          style={styles.footerToggle}
        />
      )}
      <Button
        label={t('import.action')}
        busy={job.isSaving}
        disabled={!isOnline || (report.faulty > 0 && !job.skipFaulty)}
        reason={t(isOnline ? 'import.fixFirst' : 'common:needsConnection')}
        onPress={job.confirm}
      />
    </>
  );

  return (
    <Screen scroll={false} header={<GlassHeader title={t('import.title')} />} footer={footer}>
      <List<ImportChange | ImportRowNote>
        data={list?.items ?? []}
        getItemType={item => ('message' in item ? 'note' : 'change')}
        renderItem={({ item }) =>
          'message' in item ? (
            <ImportNoteRow note={item} isError={list?.value === 'faults'} />
          ) : (
            <ImportChangeRow change={item} />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        ListHeaderComponent={
          <Column gap="md" style={styles.top}>
            <ImportFilePicker
              fileName={job.file?.name}
              busy={job.isReading}
              disabled={!isOnline || job.isSaving}
              onPress={job.pick}
            />
            {readFailure ? (
              <Banner
                tone="red"
                message={readFailure}
                action={readAgain && { label: t('common:retry'), onPress: readAgain }}
              />
            ) : null}
            {question && (
              <ImportColumnQuestion
                key={question.field}
                {...question}
                disabled={isLocked}
                onChoose={job.chooseColumn}
              />
            )}
            {layout && (report || job.isReading) && <ImportCounts report={report} />}
            {layout && (
              <ImportColumnsCard layout={layout} disabled={isLocked} onChoose={job.chooseColumn} />
            )}
            {typeof layout?.columns.stock === 'number' && (
              <ToggleRow
                label={t('import.followStock')}
                detail={t('import.followStockHint')}
                value={layout.followStock}
                disabled={isLocked}
                onChange={job.setFollowStock}
              />
            )}
            {job.isReading && <SkeletonList rows={3} />}
            {report && <ImportSummary report={report} />}
            {list && lists.length === 1 && <RuledHeading title={list.label} />}
            {list && lists.length > 1 && (
              <Segments
                label={t('import.listsLabel')}
                options={lists}
                value={list.value}
                onChange={setChosenList}
              />
            )}
            {!layout && !question && !job.isReading && <ImportGuide />}
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { padding: space.lg, paddingBottom: space.sm },
  footerToggle: { paddingHorizontal: 0, paddingVertical: 0 },
});
