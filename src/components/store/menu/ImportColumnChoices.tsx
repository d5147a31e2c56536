import type { FileColumn } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { ChoiceCard, Column } from '../../shared';

interface ImportColumnChoicesProps {
  label: string;
  fileColumns: FileColumn[];
  selectedIndex?: number | null;
  allowsNone?: boolean;
  disabled: boolean;
  onChoose: (index: number | null) => void;
}

export const formatSamples = ({ samples }: FileColumn): string => samples.join(' · ');

/** A file's columns as radio cards, each with sample values. */
export function ImportColumnChoices({
  label,
  fileColumns,
  selectedIndex,
  allowsNone,
  disabled,
  onChoose,
}: ImportColumnChoicesProps) {
  const { t } = useTranslation('catalog');
  return (
    <Column gap="sm" role="radiogroup" aria-label={label}>
      {allowsNone && (
        <ChoiceCard
          label={t('import.noColumn')}
          selected={selectedIndex === null}
          disabled={disabled}
          onPress={() => onChoose(null)}
        />
      )}
      {fileColumns.map(column => (
        <ChoiceCard
          key={column.index}
          label={column.heading}
          detail={formatSamples(column) || t('import.emptyColumn')}
          selected={column.index === selectedIndex}
          disabled={disabled}
          onPress={() => onChoose(column.index)}
        />
      ))}
    </Column>
  );
}
