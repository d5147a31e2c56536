import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useMenuExport } from '../../../hooks/store/useMenuImport';
import { useIsOnline } from '../../../state/link';
import { AppText, Banner, Button, Card, Row, Rule, RuledHeading, Well } from '../../shared';

const SAMPLE = [
  ['Tacos', 'Al pastor', '$18'],
  ['Bebidas', 'Horchata', '$32.50'],
];

function SampleRow({ cells, isHeader }: { cells: string[]; isHeader?: boolean }) {
  return (
    <Row>
      {cells.map(cell => (
        <AppText
          key={cell}
          variant="caption"
          weight={isHeader ? 'bold' : 'regular'}
          style={styles.cell}
        >
          {cell}
        </AppText>
      ))}
    </Row>
  );
}

/** What a file should look like, and the export that gives one to start from. */
export function ImportGuide() {
  const { t } = useTranslation('catalog');
  const { share, isBusy, failure } = useMenuExport();
  const isOnline = useIsOnline();
  return (
    <>
      <Card>
        <Well>
          <SampleRow
            isHeader
            cells={[t('product.section'), t('product.name'), t('product.price')]}
          />
          <Rule />
          {SAMPLE.map(cells => (
            <SampleRow key={cells[0]} cells={cells} />
          ))}
        </Well>
        <AppText variant="caption" color="muted">
          {t('import.columns')}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('import.safety')}
        </AppText>
      </Card>
      <RuledHeading title={t('export.title')} />
      <AppText variant="caption" color="muted">
        {t('export.hint')}
      </AppText>
      {failure ? <Banner tone="red" message={failure} /> : null}
      <Button
        variant="quiet"
        icon={Download}
        label={t('export.action')}
        busy={isBusy}
        disabled={!isOnline}
        onPress={share}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
