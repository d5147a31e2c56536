import type { ImportReport } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, FigureTile, Row, RuledHeading } from '../../shared';

export function ImportSummary({ report }: { report: ImportReport }) {
  const { t } = useTranslation('catalog');
  const { faulty, faults, newSections, ignored, changes } = report;
  return (
    <>
      <Row>
        <FigureTile tone="green" label={t('import.added')} value={report.added} />
        <FigureTile tone="brand" label={t('import.changed')} value={report.changed} />
        <FigureTile tone="neutral" label={t('import.unchanged')} value={report.unchanged} />
      </Row>
      {faulty > 0 && (
        <Banner tone="red" title={t('import.faulty', { count: faulty })}>
          {faults.map(({ message }) => (
            <AppText key={message} variant="caption" color="red">
              {message}
            </AppText>
          ))}
          {faulty > faults.length && (
            <AppText variant="caption" weight="bold" color="red">
              {t('import.moreFaults', { number: faulty - faults.length })}
            </AppText>
          )}
        </Banner>
      )}
      {ignored.length > 0 && <Banner title={t('import.ignored')} message={ignored.join(', ')} />}
      {newSections.length > 0 && (
        <Banner
          tone="neutral"
          title={t('import.newSections', { count: newSections.length })}
          message={newSections.join(', ')}
        />
      )}
      {faulty + changes.length === 0 && <Banner tone="green" message={t('import.upToDate')} />}
      {changes.length > 0 && <RuledHeading title={t('import.changes')} />}
    </>
  );
}
