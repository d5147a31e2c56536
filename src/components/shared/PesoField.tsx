import { formatPesos, parsePesos } from '@huacal/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Field, type FieldProps } from './Field';

export interface PesoFieldProps extends Omit<FieldProps, 'value' | 'onChangeText'> {
  /** Null while the field is empty, or holds something that is no amount. */
  cents: number | null;
  onChangeCents: (cents: number | null) => void;
}

function centsIn(typed: string): number | null {
  const reading = parsePesos(typed);
  return 'cents' in reading ? reading.cents : null;
}

const written = (cents: number | null) => (cents === null ? '' : formatPesos(cents));

/** An amount, typed as people type it and handed on as cents. */
export function PesoField({ cents, onChangeCents, error, onBlur, ...field }: PesoFieldProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(written(cents));
  const [isTyping, setTyping] = useState(false);
  const [lastCents, setLastCents] = useState(cents);

  // An amount set from outside, by a chip for instance, replaces the text.
  if (cents !== lastCents) {
    setLastCents(cents);
    if (cents !== centsIn(typed)) {
      setTyped(written(cents));
    }
  }

  const reading = parsePesos(typed);
  const fault = 'fault' in reading ? reading.fault : undefined;
  const showsFault = !!error || (!isTyping && fault !== 'empty');

  return (
    <Field
      inputMode="decimal"
      placeholder="$0.00"
      selectTextOnFocus
      maxLength={20}
      trailing={
        <AppText variant="tag" color="muted">
          MXN
        </AppText>
      }
      {...field}
      value={typed}
      error={fault && showsFault ? t(`pesos.${fault}`) : error}
      onChangeText={text => {
        setTyping(true);
        setTyped(text);
        onChangeCents(centsIn(text));
      }}
      onBlur={event => {
        setTyping(false);
        if (!fault) {
          setTyped(written(cents));
        }
        onBlur?.(event);
      }}
    />
  );
}
