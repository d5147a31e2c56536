import { formatPesosShort } from '@huacal/contract';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AppText, Chip, ChipRow, Column, PesoField, Row } from '../shared';

const USUAL_TIPS_CENTS = [0, 10_00, 15_00, 20_00];

interface TipChoiceProps {
  tipCents: number | null;
  onChange: (tipCents: number | null) => void;
  error: string | undefined;
  fieldRef: Ref<TextInput>;
}

export function TipChoice({ tipCents, onChange, error, fieldRef }: TipChoiceProps) {
  const { t } = useTranslation('shopping');
  const [isOther, setOther] = useState(!USUAL_TIPS_CENTS.some(usual => usual === tipCents));
  return (
    <Column gap="xs">
      <Row>
        <AppText weight="bold">{t('checkout.tip')}</AppText>
        <AppText variant="caption" color="muted" align="right" grow>
          {t('checkout.tipNote')}
        </AppText>
      </Row>
      <ChipRow label={t('checkout.tip')}>
        {USUAL_TIPS_CENTS.map(usual => (
          <Chip
            key={usual}
            grow
            label={formatPesosShort(usual)}
            selected={!isOther && usual === tipCents}
            onPress={() => {
              setOther(false);
              onChange(usual);
            }}
          />
        ))}
        <Chip
          grow
          label={t('checkout.otherTip')}
          selected={isOther}
          onPress={() => setOther(true)}
        />
      </ChipRow>
      {isOther && (
        <PesoField
          ref={fieldRef}
          autoFocus
          label={t('checkout.tipAmount')}
          cents={tipCents}
          onChangeCents={onChange}
          error={error}
        />
      )}
    </Column>
  );
}
