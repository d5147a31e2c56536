import type { OwnStore } from '@huacal/contract';
import Pause from 'lucide-react-native/icons/pause';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useStoreSwitch } from '../../../hooks/store/useOwnStore';
import { useTown } from '../../../hooks/shared/useTown';
import { useTownTime } from '../../../hooks/shared/useTownTime';
import { useIsOnline } from '../../../state/link';
import { depth } from '../../../theme';
import { Banner, Button, ToggleRow } from '../../shared';

/** The open switch and the pause. Both act at once, so neither waits for signal. */
export function OpenControls({ store }: { store: OwnStore }) {
  const { t } = useTranslation('catalog');
  const { pauseMinutes } = useTown();
  const townTime = useTownTime();
  const { mutate, isPending, error } = useStoreSwitch();
  const disabled = !useIsOnline() || isPending;

  return (
    <>
      <ToggleRow
        icon={Store}
        label={t('open.label')}
        detail={t(store.isOpen ? 'open.on' : 'open.off')}
        value={store.isOpen}
        disabled={disabled}
        onChange={isOpen => mutate({ isOpen })}
        style={depth.card}
      />
      {store.isOpen && store.pausedUntil && (
        <Banner
          icon={Pause}
          message={t('open.paused', { time: townTime(store.pausedUntil) })}
          action={{ label: t('open.resume'), disabled, onPress: () => mutate({ paused: false }) }}
        />
      )}
      {store.openNow && (
        <Button
          variant="quiet"
          compact
          icon={Pause}
          label={t('open.pause', { minutes: pauseMinutes })}
          disabled={disabled}
          onPress={() => mutate({ paused: true })}
        />
      )}
      {error && <Banner tone="red" message={error.message} />}
    </>
  );
}
