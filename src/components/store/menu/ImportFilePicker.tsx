import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Column, IconDisc, Row } from '../../shared';
import { DashedWell } from '../DashedWell';

interface ImportFilePickerProps {
  fileName?: string;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ImportFilePicker({ fileName, ...button }: ImportFilePickerProps) {
  const { t } = useTranslation('catalog');
  return (
    <DashedWell>
      <Row gap="md">
        <IconDisc icon={FileSpreadsheet} square />
        <Column grow>
          <AppText weight="bold" numberOfLines={2}>
            {fileName ?? t('import.invite')}
          </AppText>
          {!fileName && (
            <AppText variant="caption" color="muted">
              {t('import.limits')}
            </AppText>
          )}
        </Column>
      </Row>
      <Button
        {...button}
        variant={fileName ? 'quiet' : 'main'}
        compact
        label={t(fileName ? 'import.pickAnother' : 'import.pick')}
      />
    </DashedWell>
  );
}
