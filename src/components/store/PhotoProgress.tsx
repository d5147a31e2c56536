import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { palette, radius, size, space } from '../../theme';
import type { Marks } from '../../services/store/editQueue';
import { AppText, Row, Tag, Tappable } from '../shared';

interface PhotoProgressProps {
  mark: Marks['photo'];
  name: string;
  onRetry: () => void;
}

/** Says that a photo is on its way, or offers to send it again. */
export function PhotoProgress({ mark, name, onRetry }: PhotoProgressProps) {
  const { t } = useTranslation('catalog');
  if (mark !== 'failed') {
    return (
      mark && (
        <Row>
          <Tag icon={CloudUpload} label={t('photo.sending')} />
        </Row>
      )
    );
  }
  return (
    <Tappable
      label={`${t('photo.retry')}: ${name}`}
      feedback="dim"
      onPress={onRetry}
      style={styles.retry}
    >
      <RefreshCw size={size.smallIcon} color={palette.amber} />
      <AppText variant="caption" weight="bold" color="amber">
        {t('photo.retry')}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  retry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.photo,
    backgroundColor: palette.amberTint,
  },
});
