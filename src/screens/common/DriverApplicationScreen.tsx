import Banknote from 'lucide-react-native/icons/banknote';
import Navigation from 'lucide-react-native/icons/navigation';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { ApplicationOutcome, SendApplication } from '../../components/account/ApplicationOutcome';
import { ApplicationTermsRow } from '../../components/account/ApplicationTermsRow';
import { IdentityFields } from '../../components/identity/IdentityFields';
import { VehicleFields } from '../../components/identity/VehicleFields';
import {
  AppText,
  Card,
  DiscardGuard,
  GlassHeader,
  IconDisc,
  Row,
  RuledHeading,
  Screen,
} from '../../components/shared';
import { useDriverApplication } from '../../hooks/driver/useDriverApplication';

const TERMS = [
  { name: 'earnings', icon: Wallet, tone: 'green' },
  { name: 'cash', icon: Banknote, tone: 'amber' },
  { name: 'location', icon: Navigation, tone: 'brand' },
] as const;

export function DriverApplicationScreen() {
  const { t } = useTranslation('catalog');
  const { application, vehicle, choose, control, isUnsaved, ...sending } = useDriverApplication();
  const mayApply = !application || application.approval === 'refused';

  return (
    <Screen
      header={<GlassHeader title={t('apply.driver.title')} />}
      footer={mayApply && <SendApplication {...sending} />}
    >
      {application && <ApplicationOutcome work="driver" {...application} />}
      {mayApply && (
        <>
          <VehicleFields control={control} vehicle={vehicle} onChoose={choose} />
          <IdentityFields control={control} role="driver" />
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
          <ApplicationTermsRow />
          <DiscardGuard when={isUnsaved} />
        </>
      )}
    </Screen>
  );
}
