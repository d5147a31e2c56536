import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Dialog } from '../shared';

interface LocationDisclosureProps {
  visible: boolean;
  onContinue: () => void;
  onDecline: () => void;
}

/** Precedes the system's prompt. Google requires a way to decline it, and Apple rejects one. */
export function LocationDisclosure({ visible, onContinue, onDecline }: LocationDisclosureProps) {
  const { t } = useTranslation(['driver', 'common']);
  const actions =
    Platform.OS === 'ios'
      ? { cancelLabel: t('common:continue'), onClose: onContinue }
      : { cancelLabel: t('common:notNow'), onClose: onDecline, onConfirm: onContinue };
  return (
    <Dialog
      visible={visible}
      icon={MapPin}
      title={t('location.title')}
      message={t('location.message')}
      {...actions}
    />
  );
}
