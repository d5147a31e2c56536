import type { Address } from '@huacal/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ChoiceCard, Column, IconButton } from '../shared';

interface AddressChoiceProps {
  address: Address;
  selected: boolean;
  onChoose: () => void;
  onEdit: () => void;
  onDelete: () => void;
}

export function AddressChoice({
  address,
  selected,
  onChoose,
  onEdit,
  onDelete,
}: AddressChoiceProps) {
  const { t } = useTranslation('map');
  const { label, text, reference } = address;
  return (
    <ChoiceCard
      label={label}
      detail={reference ? `${text}\n${reference}` : text}
      selected={selected}
      onPress={onChoose}
      trailing={
        <Column gap="none">
          <IconButton
            icon={Pencil}
            variant="plain"
            label={t('book.edit', { label })}
            onPress={onEdit}
          />
          <IconButton
            icon={Trash}
            variant="plain"
            label={t('book.delete', { label })}
            onPress={onDelete}
          />
        </Column>
      }
    />
  );
}
