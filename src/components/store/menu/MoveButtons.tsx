import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import type { Rank } from '../../../services/store/editorRows';
import { IconButton, Row } from '../../shared';

interface MoveButtonsProps extends Rank {
  name: string;
  onMove: (position: number) => void;
}

export function MoveButtons({ name, index, count, onMove }: MoveButtonsProps) {
  const { t } = useTranslation('catalog');
  return (
    <Row gap="xs">
      <IconButton
        icon={ArrowUp}
        variant="tint"
        label={t('menu.up', { name })}
        disabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        variant="tint"
        label={t('menu.down', { name })}
        disabled={index === count - 1}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}
