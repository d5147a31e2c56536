import { describeChange } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { Checkout } from '../../hooks/customer/useCheckout';
import { useLanguage } from '../../hooks/shared/useLanguage';
import { useOpeningWords } from '../../hooks/shared/useOpeningWords';
import { AppText, Banner, Column } from '../shared';

/** The one thing that most needs saying above Place order. */
export function CheckoutNotice({ placing, changes, obstacles, takeChanges }: Checkout) {
  const { t } = useTranslation('shopping');
  const language = useLanguage();
  const opensAt = obstacles.find(obstacle => obstacle.kind === 'closed')?.opensAt ?? null;
  const reopening = useOpeningWords({ openNow: false, closesAt: null, opensAt });

  if (changes.length > 0) {
    return (
      <Banner
        title={t('checkout.changed')}
        action={{ label: t('checkout.takeChanges'), onPress: takeChanges }}
      >
        <ScrollView tabIndex={0} persistentScrollbar style={styles.changes}>
          <Column role="list" gap="xs">
            {changes.map((change, position) => (
              <AppText key={position} role="listitem" variant="caption">
                {describeChange(change, language)}
              </AppText>
            ))}
          </Column>
        </ScrollView>
      </Banner>
    );
  }
  if (obstacles.length > 0) {
    const sentences = obstacles.map(
      obstacle =>
        describeChange(obstacle, language) +
        (obstacle.kind === 'closed' && opensAt ? ` ${reopening}.` : ''),
    );
    return <Banner message={sentences.join('\n')} />;
  }
  if (placing.status === 'refused') {
    return (
      <Banner
        tone="red"
        title={t('checkout.refused')}
        message={placing.error.message}
        onDismiss={placing.dismiss}
      />
    );
  }
  return placing.status === 'unconfirmed' ? (
    <Banner title={t('checkout.unconfirmed')} message={t('checkout.unconfirmedHint')} />
  ) : null;
}

const styles = StyleSheet.create({
  changes: { maxHeight: 116 },
});
