import type { Point } from '@huacal/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { getPorts } from '../../services/core/ports';
import { showToast } from '../../state/toasts';
import { Button } from '../shared';

/** Only the coordinates reach the maps app: no name, address or order code. */
export function OpenMapsButton({ destination: { lat, lng } }: { destination: Point }) {
  const { t } = useTranslation('door');
  const openMaps = () =>
    getPorts()
      .device.openMaps({ lat, lng })
      .catch(() => showToast(t('maps.missing'), 'amber'));
  return (
    <Button compact variant="soft" icon={Navigation} label={t('maps.open')} onPress={openMaps} />
  );
}
