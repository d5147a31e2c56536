import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { WorkRole } from '../../services/phone/phoneChecks';
import { startTestOrder, stopTestOrder, TEST_DELAY_SECONDS } from '../../services/phone/testOrder';
import { useIsOnline } from '../../state/link';
import { useTestOrder } from '../../state/phone';
import { AppText, Banner, Button, Card } from '../shared';

const TONES = { waiting: 'brand', ringing: 'brand', finished: 'neutral', failed: 'red' } as const;

export function TestOrderCard({ role }: { role: WorkRole }) {
  const { t } = useTranslation(['phone', 'common']);
  const status = useTestOrder(state => state.status);
  const isOnline = useIsOnline();
  const instructions = Platform.OS === 'ios' ? (`iphone.${role}` as const) : 'instructions';

  return (
    <Card>
      <AppText role="heading" weight="bold">
        {t('test.title')}
      </AppText>
      {status !== 'ringing' && (
        <AppText variant="caption" color="muted">
          {t(`test.${instructions}`, { seconds: TEST_DELAY_SECONDS })}
        </AppText>
      )}
      {status !== 'idle' && <Banner tone={TONES[status]} message={t(`test.${status}`)} />}
      {status === 'waiting' || status === 'ringing' ? (
        <Button variant="quiet" label={t('test.stop')} onPress={stopTestOrder} />
      ) : (
        <Button
          icon={BellRing}
          label={t('test.start')}
          disabled={!isOnline}
          reason={t('common:needsConnection')}
          onPress={() => startTestOrder(role)}
        />
      )}
    </Card>
  );
}
