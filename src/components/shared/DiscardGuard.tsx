import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

/** Asks before its screen is left while `when` holds. */
export function DiscardGuard({ when }: { when: boolean }) {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction>();

  usePreventRemove(when, ({ data }) => setHeldBack(data.action));

  // A form that saves and leaves in one step is held back a render before `when` turns false.
  useEffect(() => {
    if (heldBack && !when) {
      setHeldBack(undefined);
      navigation.dispatch(heldBack);
    }
  }, [heldBack, when, navigation]);

  return (
    <DiscardDialog
      visible={when && heldBack !== undefined}
      onKeep={() => setHeldBack(undefined)}
      onDiscard={() => {
        setHeldBack(undefined);
        if (heldBack) {
          navigation.dispatch(heldBack);
        }
      }}
    />
  );
}

interface DiscardDialogProps {
  visible: boolean;
  onKeep: () => void;
  onDiscard: () => void;
}

/** The question that guards unsaved text. */
export function DiscardDialog({ visible, onKeep, onDiscard }: DiscardDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      visible={visible}
      icon={PencilOff}
      tone="red"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.keep')}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
