import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../shared';

interface RemoveButtonProps {
  name: string;
  consequence: string;
  onConfirm: () => void;
}

/** Takes a product or a section off the menu, after asking. */
export function RemoveButton({ name, consequence, onConfirm }: RemoveButtonProps) {
  const { t } = useTranslation('catalog');
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="quietDanger"
        compact
        icon={Trash}
        label={t('remove.action')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={isAsking}
        icon={Trash}
        tone="red"
        title={t('remove.title', { name })}
        message={consequence}
        confirmLabel={t('remove.confirm')}
        onClose={() => setAsking(false)}
        onConfirm={() => {
          setAsking(false);
          onConfirm();
        }}
      />
    </>
  );
}
