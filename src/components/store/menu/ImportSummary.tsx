import type { ImportReport } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, FigureTile, Row } from '../../shared';

const MAX_LISTED_NAMES = 12;

const formatNames = (names: string[]) =>
  names.slice(0, MAX_LISTED_NAMES).join(', ') + (names.length > MAX_LISTED_NAMES ? '…' : '');

/** Shows dashes without `report`, so that nothing moves while the file is read again. */
export function ImportCounts({ report }: { report?: ImportReport }) {
  const { t } = useTranslation('catalog');
  return (
    <Row>
      <FigureTile tone="green" label={t('import.added')} value={report?.added ?? '—'} />
      <FigureTile tone="brand" label={t('import.changed')} value={report?.changed ?? '—'} />
      <FigureTile tone="neutral" label={t('import.unchanged')} value={report?.unchanged ?? '—'} />
    </Row>
  );
}

export function ImportSummary({ report }: { report: ImportReport }) {
  const { t } = useTranslation('catalog');
  const { added, changed, unchanged, faulty, newSections, ignoredSheets } = report;
  const rowCounts = [
    ['products', added + changed + unchanged],
    ['variants', report.variantRows],
    ['faults', faulty],
    ['omitted', report.omitted.length],
  ] as const;
  const breakdown = rowCounts
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`import.rows.${kind}`, { count }))
    .join(', ');
  return (
    <>
      <AppText variant="caption" color="muted">
        {t('import.rows.total', { count: report.rowCount, breakdown })}
      </AppText>
      {ignoredSheets.length > 0 && (
        <Banner title={t('import.ignoredSheets')} message={formatNames(ignoredSheets)} />
      )}
      {newSections.length > 0 && (
        <Banner
          tone="neutral"
          title={t('import.newSections', { count: newSections.length })}
          message={formatNames(newSections)}
        />
      )}
      {faulty + added + changed === 0 && <Banner tone="green" message={t('import.upToDate')} />}
    </>
  );
}
