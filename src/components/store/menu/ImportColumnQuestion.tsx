import type { FileColumn, ImportField } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Card } from '../../shared';
import { useState } from 'react';
import { ImportColumnChoices } from './ImportColumnChoices';

interface ImportColumnQuestionProps {
  field: ImportField;
  fileColumns: FileColumn[];
  candidateIndexes: number[];
  disabled: boolean;
  onChoose: (field: ImportField, index: number | null) => void;
}

/** Asks which column holds `field`, when the server could not tell. */
export function ImportColumnQuestion({
  field,
  fileColumns,
  candidateIndexes,
  disabled,
  onChoose,
}: ImportColumnQuestionProps) {
  const { t } = useTranslation('catalog');
  const [showsAll, setShowsAll] = useState(false);
  const question = t(`import.questions.${field}`);
  const candidates = fileColumns.filter(({ index }) => candidateIndexes.includes(index));
  const others = fileColumns.filter(each => !candidates.includes(each) && each.samples.length > 0);
  return (
    <Card>
      <AppText role="heading" variant="title">
        {question}
      </AppText>
      <ImportColumnChoices
        label={question}
        fileColumns={showsAll ? [...candidates, ...others] : candidates}
        disabled={disabled}
        onChoose={index => onChoose(field, index)}
      />
      {!showsAll && others.length > 0 && (
        <Button
          variant="quiet"
          compact
          label={t('import.otherColumns')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
