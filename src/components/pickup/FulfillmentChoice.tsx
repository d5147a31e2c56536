import { fulfillments, type Fulfillment } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { Segments } from '../shared';

interface FulfillmentChoiceProps {
  value: Fulfillment;
  onChange: (fulfillment: Fulfillment) => void;
}

export function FulfillmentChoice(props: FulfillmentChoiceProps) {
  const { t } = useTranslation('pickup');
  const options = fulfillments.map(value => ({ value, label: t(`checkout.${value}`) }));
  return <Segments label={t('checkout.question')} options={options} {...props} />;
}
