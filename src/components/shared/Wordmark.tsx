import { memo, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { gradients, space } from '../../theme';
import { AppText } from './AppText';
import { Column } from './Stacks';

const UNDERLINE = { width: 60, height: 6 };

/** The name, underline and tagline that close a long page. */
export const Wordmark = memo(function WordmarkBody() {
  const { t } = useTranslation();
  const fade = useId();
  return (
    <Column gap="sm" style={styles.mark}>
      <AppText variant="display">Huacal</AppText>
      <Svg {...UNDERLINE}>
        <Defs>
          <LinearGradient id={fade}>
            {gradients.wordmark.map((color, offset) => (
              <Stop key={color} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect {...UNDERLINE} rx={UNDERLINE.height / 2} fill={`url(#${fade})`} />
      </Svg>
      <AppText variant="caption" color="muted" align="center">
        {t('tagline')}
      </AppText>
    </Column>
  );
});

const styles = StyleSheet.create({
  mark: { alignItems: 'center', paddingVertical: space.xl },
});
