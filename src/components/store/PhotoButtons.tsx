import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PhotoPicker } from '../../hooks/store/usePhotoPicker';
import { Banner, Button, Column, Row } from '../shared';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: Images },
] as const;

export function PhotoButtons({ picker }: { picker: PhotoPicker }) {
  const { t } = useTranslation(['catalog', 'common']);
  const { pick, busySource, outcome, openSettings } = picker;
  return (
    <Column gap="sm">
      <Row>
        {SOURCES.map(({ source, icon }) => (
          <Button
            key={source}
            variant="quiet"
            compact
            icon={icon}
            label={t(`photo.${source}`)}
            busy={busySource === source}
            onPress={() => pick(source)}
            style={styles.half}
          />
        ))}
      </Row>
      {outcome === 'refused' && (
        <Banner
          message={t('photo.refused')}
          action={{ label: t('common:openSettings'), onPress: openSettings }}
        />
      )}
      {outcome === 'failed' && <Banner tone="red" message={t('photo.failed')} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
});
