import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useOrigin } from '../../hooks/customer/useOrigin';
import { getPorts } from '../../services/core/ports';
import { Button, EmptyState } from '../shared';

/** Home for someone with neither an address nor a location. */
export function NoLocation({ onTypeAddress }: { onTypeAddress: () => void }) {
  const { t } = useTranslation('shopping');
  const { trouble, isLocating, locate } = useOrigin();

  async function tryAgain() {
    const { data } = await locate();
    if (trouble === 'blocked' && data?.trouble === 'blocked') {
      await getPorts().device.openSettings();
    }
  }

  return (
    <EmptyState
      icon={MapPinOff}
      title={t('location.title')}
      message={t(trouble === 'lost' ? 'location.lost' : 'location.denied')}
      action={{ label: t('location.type'), onPress: onTypeAddress }}
    >
      <Button
        variant="link"
        icon={LocateFixed}
        label={t('location.use')}
        busy={isLocating}
        onPress={tryAgain}
      />
    </EmptyState>
  );
}
