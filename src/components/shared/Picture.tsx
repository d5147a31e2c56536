import { getInitials, thumbnailOf } from '@huacal/contract';
import { Image } from 'expo-image';
import { memo, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { placeholderPictures } from '../../assets/categories';
import { getPorts } from '../../services/core/ports';
import { useIsOnline } from '../../state/link';
import { palette, pastels, radius } from '../../theme';
import { AppText } from './AppText';

interface PictureProps {
  /** A path on our server, or the full address of a file on the phone. */
  path?: string | null;
  category?: keyof typeof pastels;
  /** For a logo: the store's name, whose initials replace a missing one. */
  name?: string;
  /** The side of a square picture. Give any other shape through `style`. */
  size?: number;
  /** Loads the small copy, as lists should. */
  thumbnail?: boolean;
  /** Greyed, for what is closed or sold out. */
  faded?: boolean;
  style?: StyleProp<ViewStyle>;
}

function addressOf(path: string, thumbnail?: boolean): string {
  if (!path.startsWith('/')) {
    return path;
  }
  return getPorts().network.apiUrl + (thumbnail ? thumbnailOf(path) : path);
}

/** A cached photo. One that is missing or fails shows initials, or else a placeholder. */
export const Picture = memo(function PictureBody({
  path,
  category = 'other',
  name = '',
  size,
  thumbnail,
  faded,
  style,
}: PictureProps) {
  const uri = path ? addressOf(path, thumbnail) : undefined;
  // The link's state is part of the attempt, so a photo lost to bad signal is tried again.
  const attempt = `${useIsOnline()} ${uri}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const backgroundColor = faded ? palette.chip : pastels[category];
  const initials = getInitials(name);

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, backgroundColor },
        faded && styles.faded,
        style,
      ]}
    >
      {uri && failedAttempt !== attempt ? (
        <Image
          key="photo"
          source={uri}
          recyclingKey={uri}
          accessibilityLabel=""
          cachePolicy="memory-disk"
          onError={() => setFailedAttempt(attempt)}
          style={styles.photo}
        />
      ) : initials ? (
        <AppText variant="heading" maxFontSizeMultiplier={1}>
          {initials}
        </AppText>
      ) : (
        <Image
          source={placeholderPictures[category]}
          accessibilityLabel=""
          contentFit="contain"
          style={styles.standIn}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.photo,
  },
  faded: { opacity: 0.7, filter: 'grayscale(1)' },
  photo: { width: '100%', height: '100%' },
  standIn: { width: '62%', height: '62%' },
});
