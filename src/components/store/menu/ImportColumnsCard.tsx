import { importFields, type ImportField, type ImportLayout } from '@huacal/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRequiredField } from '../../../services/store/importColumns';
import { AppText, Button, Card, Column, ListRow, Rule, Sheet } from '../../shared';
import { formatSamples, ImportColumnChoices } from './ImportColumnChoices';

interface ImportColumnsCardProps {
  layout: ImportLayout;
  disabled: boolean;
  onChoose: (field: ImportField, index: number | null) => void;
}

/** Shows which column gives each field, and lets the owner choose another. */
export function ImportColumnsCard({ layout, disabled, onChoose }: ImportColumnsCardProps) {
  const { t } = useTranslation('catalog');
  const { fileColumns, columns, isRemembered, followStock } = layout;
  const [showsAll, setShowsAll] = useState(false);
  // Separate from `isSheetOpen`, so that the sheet keeps its content while it slides out.
  const [editedField, setEditedField] = useState<ImportField>('name');
  const [isSheetOpen, setSheetOpen] = useState(false);

  const getColumn = (field: ImportField) =>
    fileColumns.find(({ index }) => index === columns[field]);
  const isInUse = (field: ImportField) => getColumn(field) && (field !== 'stock' || followStock);
  const choices = fileColumns.filter(
    ({ index, samples }) =>
      (samples.length > 0 || index === columns[editedField]) &&
      (isRequiredField(editedField) || (index !== columns.name && index !== columns.price)),
  );

  return (
    <Card>
      <Column>
        <AppText role="heading" weight="bold">
          {t('import.columnsTitle')}
        </AppText>
        <AppText variant="caption" color="muted">
          {t(isRemembered ? 'import.columnsRemembered' : 'import.columnsHint')}
        </AppText>
      </Column>
      <Column>
        {importFields
          .filter(field => showsAll || isInUse(field))
          .map(field => {
            const column = getColumn(field);
            return (
              <Column key={field}>
                <Rule />
                <ListRow
                  label={`${t(`import.fields.${field}`)}: ${column?.heading ?? t('import.noColumn')}`}
                  detail={column && (formatSamples(column) || t('import.emptyColumn'))}
                  disabled={disabled}
                  onPress={() => {
                    setEditedField(field);
                    setSheetOpen(true);
                  }}
                />
              </Column>
            );
          })}
      </Column>
      {!showsAll && !importFields.every(isInUse) && (
        <Button
          variant="quiet"
          compact
          label={t('import.moreFields')}
          onPress={() => setShowsAll(true)}
        />
      )}
      <Sheet
        visible={isSheetOpen}
        title={t(`import.questions.${editedField}`)}
        onClose={() => setSheetOpen(false)}
      >
        <ImportColumnChoices
          label={t(`import.fields.${editedField}`)}
          fileColumns={choices}
          selectedIndex={columns[editedField] ?? null}
          allowsNone={!isRequiredField(editedField)}
          disabled={disabled}
          onChoose={index => {
            setSheetOpen(false);
            if (index !== columns[editedField]) {
              onChoose(editedField, index);
            }
          }}
        />
      </Sheet>
    </Card>
  );
}
