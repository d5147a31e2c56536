import { vehicles, type Vehicle } from '@huacal/contract';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { IdentityControl } from '../../hooks/account/useIdentityForm';
import { getVehicleIcon } from '../map';
import { AppText, ChoiceCard, Column, FormField } from '../shared';

interface VehicleFieldsProps {
  control: IdentityControl;
  vehicle: Vehicle;
  onChoose: (vehicle: Vehicle) => void;
}

export function VehicleFields({ control, vehicle, onChoose }: VehicleFieldsProps) {
  const { t } = useTranslation(['catalog', 'identity']);
  const { errors } = useFormState({ control, name: 'plate' });
  // A bicycle has no plate, but an invalid one would block the form unseen.
  const showsPlate = errors.plate !== undefined || vehicle !== 'bike';
  return (
    <>
      <AppText weight="bold">{t('apply.driver.question')}</AppText>
      <Column role="radiogroup" aria-label={t('apply.driver.question')} gap="sm">
        {vehicles.map(each => (
          <ChoiceCard
            key={each}
            icon={getVehicleIcon(each)}
            label={t(`apply.driver.vehicle.${each}`)}
            selected={each === vehicle}
            onPress={() => onChoose(each)}
          />
        ))}
      </Column>
      {showsPlate && (
        <FormField
          control={control}
          name="plate"
          label={t('identity:plate')}
          hint={t('identity:plateHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </>
  );
}
