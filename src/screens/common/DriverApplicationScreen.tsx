import { vehicles } from '@huacal/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Navigation from 'lucide-react-native/icons/navigation';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { ApplicationOutcome, SendApplication } from '../../components/account/ApplicationOutcome';
import {
  AppText,
  Card,
  ChoiceCard,
  Column,
  GlassHeader,
  IconDisc,
  Row,
  RuledHeading,
  Screen,
} from '../../components/shared';
import { useDriverApplication } from '../../hooks/driver/useDriverApplication';

const ICONS = { bike: Bike, motorbike: Motorbike, car: Car };

const TERMS = [
  { name: 'earnings', icon: Wallet, tone: 'green' },
  { name: 'cash', icon: Banknote, tone: 'amber' },
  { name: 'location', icon: Navigation, tone: 'brand' },
] as const;

export function DriverApplicationScreen() {
  const { t } = useTranslation('catalog');
  const { application, vehicle, choose, ...sending } = useDriverApplication();
  const mayApply = !application || application.approval === 'refused';

  return (
    <Screen
      header={<GlassHeader title={t('apply.driver.title')} />}
      footer={mayApply && <SendApplication {...sending} />}
    >
      {application && <ApplicationOutcome work="driver" {...application} />}
      {mayApply && (
        <>
          <AppText weight="bold">{t('apply.driver.question')}</AppText>
          <Column role="radiogroup" aria-label={t('apply.driver.question')} gap="sm">
            {vehicles.map(each => (
              <ChoiceCard
                key={each}
                icon={ICONS[each]}
                label={t(`apply.driver.vehicle.${each}`)}
                selected={each === vehicle}
                onPress={() => choose(each)}
              />
            ))}
          </Column>
          <RuledHeading title={t('apply.driver.how')} />
          <Card>
            {TERMS.map(({ name, icon, tone }) => (
              <Row key={name} gap="md">
                <IconDisc icon={icon} tone={tone} square />
                <AppText variant="caption" grow>
                  {t(`apply.driver.terms.${name}`)}
                </AppText>
              </Row>
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
