import { isOptionAvailable, type Product } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { AppText, Column, Row, RuledHeading, Sheet, Tag, Toggle } from '../../shared';

interface OptionSwitchesSheetProps {
  product: Product;
  visible: boolean;
  onSwitch: (product: Product, optionId: string, available: boolean) => void;
  onClose: () => void;
}

/** A sold-out switch for each of a product's options, for owners and staff. Each saves at once. */
export function OptionSwitchesSheet({ product, onSwitch, ...sheet }: OptionSwitchesSheetProps) {
  const { t } = useTranslation(['catalog', 'storefront']);
  return (
    <Sheet {...sheet} title={product.name}>
      <AppText variant="caption" color="muted">
        {t('storefront:options.hint')}
      </AppText>
      {product.optionGroups.map(group => (
        <Column key={group.id} role="group" aria-label={group.name} gap="xs">
          <RuledHeading title={group.name} />
          {group.options.map(option => {
            const isAvailable = isOptionAvailable(option);
            return (
              <Row key={option.id}>
                <AppText grow color={isAvailable ? 'ink' : 'muted'}>
                  {option.name}
                </AppText>
                {!isAvailable && <Tag label={t('menu.soldOutTag')} />}
                <Toggle
                  label={t('menu.available', { name: option.name })}
                  value={isAvailable}
                  onChange={value => onSwitch(product, option.id, value)}
                />
              </Row>
            );
          })}
        </Column>
      ))}
    </Sheet>
  );
}
