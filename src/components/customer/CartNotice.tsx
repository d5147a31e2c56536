import { describeChange } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { LineEditor } from '../../hooks/customer/useLineEditor';
import type { CartReview } from '../../hooks/customer/useQuote';
import { useLanguage } from '../../hooks/shared/useLanguage';
import { useOpeningWords } from '../../hooks/shared/useOpeningWords';
import { AppText, Banner, Column } from '../shared';

/** The first reason why the cart cannot be ordered as it is, with the way to resolve it. */
export function CartNotice({ review, editor }: { review: CartReview; editor: LineEditor }) {
  const { t } = useTranslation('shopping');
  const language = useLanguage();
  const { changes, invalidLines, obstacles, takeChanges } = review;
  const opensAt = obstacles.find(obstacle => obstacle.kind === 'closed')?.opensAt ?? null;
  const reopening = useOpeningWords({ openNow: false, closesAt: null, opensAt });
  const [invalid] = invalidLines;

  if (changes.length > 0) {
    return (
      <Banner
        title={t('checkout.changed')}
        action={{ label: t('checkout.takeChanges'), onPress: takeChanges }}
      >
        <ScrollView tabIndex={0} persistentScrollbar style={styles.changes}>
          <Column role="list" gap="xs">
            {changes.map((change, index) => (
              <AppText key={index} role="listitem" variant="caption">
                {describeChange(change, language)}
              </AppText>
            ))}
          </Column>
        </ScrollView>
      </Banner>
    );
  }
  if (invalid) {
    return (
      <Banner
        title={t('checkout.changed')}
        message={describeChange(invalid.change, language)}
        action={{
          label: t('cart.chooseOptions'),
          busy: editor.loadingLineKey === invalid.line.key,
          onPress: () => editor.open(invalid.line),
        }}
      />
    );
  }
  const sentences = obstacles.map(
    obstacle =>
      describeChange(obstacle, language) +
      (obstacle.kind === 'closed' && opensAt ? ` ${reopening}.` : ''),
  );
  return sentences.length > 0 ? <Banner message={sentences.join('\n')} /> : null;
}

const styles = StyleSheet.create({
  changes: { maxHeight: 116 },
});
