import { limits, type Address } from '@huacal/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddressChoice } from '../../components/address/AddressChoice';
import {
  Button,
  Column,
  Dialog,
  EmptyState,
  GlassHeader,
  QueryView,
  Screen,
} from '../../components/shared';
import {
  useAddresses,
  useAddressRemoval,
  useChosenAddress,
} from '../../hooks/customer/useAddresses';
import type { ScreenProps } from '../../navigation/routes';
import { chooseAddress } from '../../state/addressChoice';
import { showToast } from '../../state/toasts';

export function AddressBookScreen({ navigation, route }: ScreenProps<'AddressBook'>) {
  const { t } = useTranslation(['map', 'common']);
  const choosing = route.params?.choosing;
  const addresses = useAddresses();
  const chosen = useChosenAddress().address;
  // The address outlasts the question, so that the dialog keeps its title while it fades.
  const [doomed, setDoomed] = useState<Address>();
  const [isAsking, setAsking] = useState(false);
  const removal = useAddressRemoval(() => {
    setAsking(false);
    showToast(t('book.deleted'));
  });

  const add = {
    label: t('book.add'),
    onPress: () => navigation.navigate('AddressEditor', { choosing }),
  };
  const choiceOf = (address: Address) => (
    <AddressChoice
      key={address.id}
      address={address}
      selected={address.id === chosen?.id}
      onChoose={() => {
        chooseAddress(address.id);
        if (choosing) {
          navigation.goBack();
        }
      }}
      onEdit={() => navigation.navigate('AddressEditor', { addressId: address.id })}
      onDelete={() => {
        removal.reset();
        setDoomed(address);
        setAsking(true);
      }}
    />
  );

  return (
    <Screen
      header={<GlassHeader title={t(choosing ? 'book.choosingTitle' : 'book.title')} />}
      onRefresh={addresses.refetch}
    >
      <QueryView query={addresses}>
        {saved =>
          saved.length === 0 ? (
            <EmptyState
              icon={MapPin}
              title={t('book.emptyTitle')}
              message={t('book.emptyMessage')}
              action={add}
            />
          ) : (
            <>
              <Column gap="md" role="radiogroup" aria-label={t('book.choosingTitle')}>
                {saved.map(choiceOf)}
              </Column>
              <Button
                {...add}
                variant="dashed"
                icon={Plus}
                disabled={saved.length >= limits.addressesPerPerson}
                reason={t('book.full', { limit: limits.addressesPerPerson })}
              />
            </>
          )
        }
      </QueryView>
      <Dialog
        visible={isAsking}
        icon={Trash}
        tone="red"
        title={t('book.deleteTitle', { label: doomed?.label ?? '' })}
        message={t('book.deleteMessage')}
        confirmLabel={t('common:delete')}
        busy={removal.isPending}
        error={removal.error?.message}
        onConfirm={() => doomed && removal.mutate(doomed.id)}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
