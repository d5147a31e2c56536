import Motorbike from 'lucide-react-native/icons/motorbike';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { AppText, Banner, Column } from '../../components/shared';
import { messageOf } from '../../services/core/ApiError';
import { palette, space } from '../../theme';

interface SplashScreenProps {
  error: Error | null;
  onRetry: () => void;
}

/** Carries on from the native splash until the app knows who is signed in. */
export function SplashScreen({ error, onRetry }: SplashScreenProps) {
  const { t } = useTranslation();
  return (
    <Column gap="lg" style={styles.ground}>
      <StatusBar barStyle="light-content" />
      <Motorbike size={96} strokeWidth={1.75} color={palette.white} />
      <AppText variant="hero" color="white">
        Huacal
      </AppText>
      {error && (
        <Banner
          message={messageOf(error)}
          action={{ label: t('retry'), onPress: onRetry }}
          style={styles.banner}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  ground: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: palette.brand,
  },
  banner: { alignSelf: 'stretch' },
});
