import type { OwnStore } from '@huacal/contract';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEditQueue } from '../../../hooks/store/useEditQueue';
import { usePhotoPicker } from '../../../hooks/store/usePhotoPicker';
import { useSheet } from '../../../hooks/shared/useSheet';
import type { LocalFile } from '../../../ports/files';
import { depth, palette, radius, size, space } from '../../../theme';
import { AppText, IconButton, Picture, Sheet } from '../../shared';
import { PhotoButtons } from '../PhotoButtons';
import { PhotoProgress } from '../PhotoProgress';

const KINDS = ['cover', 'logo'] as const;
type Kind = (typeof KINDS)[number];

interface StorePicturesProps {
  store: OwnStore;
  onPicked: (kind: Kind, file: LocalFile) => void;
}

export function StorePictures({ store, onPicked }: StorePicturesProps) {
  const { t } = useTranslation('catalog');
  const { marks, retry } = useEditQueue();
  const sheet = useSheet<Kind>();
  const chosen = sheet.subject;

  const badge = (kind: Kind) => (
    <IconButton
      icon={Camera}
      variant="main"
      size={size.chip}
      label={t(`settings.change.${kind}`)}
      onPress={() => sheet.open(kind)}
      style={styles[`${kind}Badge`]}
    />
  );

  return (
    <>
      <View>
        <View>
          <Picture path={store.coverUrl} category={store.category} thumbnail style={styles.cover} />
          {badge('cover')}
        </View>
        <View style={styles.logoRow}>
          <View style={styles.logo}>
            <Picture
              path={store.logoUrl}
              name={store.name}
              category={store.category}
              thumbnail
              size={LOGO}
            />
          </View>
          {badge('logo')}
        </View>
      </View>
      {KINDS.map(kind => (
        <PhotoProgress
          key={kind}
          mark={marks.get(kind)?.photo}
          name={t(`settings.${kind}`)}
          onRetry={() => retry(kind)}
        />
      ))}
      {chosen && (
        <PictureSheet
          key={sheet.key}
          kind={chosen}
          visible={sheet.visible}
          onPicked={onPicked}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

interface PictureSheetProps extends Pick<StorePicturesProps, 'onPicked'> {
  kind: Kind;
  visible: boolean;
  onClose: () => void;
}

function PictureSheet({ kind, visible, onPicked, onClose }: PictureSheetProps) {
  const { t } = useTranslation('catalog');
  const photoPicker = usePhotoPicker(file => {
    onPicked(kind, file);
    onClose();
  });
  return (
    <Sheet visible={visible} title={t(`settings.${kind}`)} onClose={onClose}>
      <AppText color="muted">{t(`settings.advice.${kind}`)}</AppText>
      <PhotoButtons picker={photoPicker} />
    </Sheet>
  );
}

const LOGO = 72;

const styles = StyleSheet.create({
  cover: { height: 140, borderRadius: radius.card },
  coverBadge: { position: 'absolute', right: space.xs, bottom: space.xs },
  logoRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    alignSelf: 'flex-start',
    marginTop: -LOGO / 2 - space.sm,
    marginLeft: space.md,
  },
  logo: {
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: palette.white,
    ...depth.control,
  },
  logoBadge: { marginLeft: -space.xl, marginBottom: -space.sm },
});
