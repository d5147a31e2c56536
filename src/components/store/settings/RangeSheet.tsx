import { ALL_DAY, hourRange, issuesIn, type HourRange } from '@huacal/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../hooks/shared/useLanguage';
import { AppText, Button, Chip, Column, FieldError, Row, Segments, Sheet } from '../../shared';

const HOUR_ROWS = [0, 6, 12, 18].map(first =>
  Array.from({ length: 6 }, (_, step) => String(first + step).padStart(2, '0')),
);
const MINUTES = ['00', '15', '30', '45'];
const ENDS = ['open', 'close'] as const;

interface RangeSheetProps {
  visible: boolean;
  title: string;
  range: HourRange;
  end: keyof HourRange;
  onDone: (range: HourRange) => void;
  onClose: () => void;
}

/** Opening and closing time, each in two taps. */
export function RangeSheet({ visible, title, onDone, onClose, ...first }: RangeSheetProps) {
  const { t } = useTranslation(['catalog', 'common']);
  const [range, setRange] = useState(first.range);
  const [end, setEnd] = useState(first.end);
  const [hour, minute] = range[end].replace(/^24/, '00').split(':');
  const fault = hourRange.safeParse(range, issuesIn(useLanguage())).error?.issues[0]?.message;

  const setTime = (time: string) =>
    setRange({ ...range, [end]: end === 'close' && time === ALL_DAY.open ? ALL_DAY.close : time });

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      footer={
        <Row>
          <Column grow>
            <Button variant="quiet" label={t('hours.allDay')} onPress={() => onDone(ALL_DAY)} />
          </Column>
          <Column grow>
            <Button label={t('common:done')} disabled={!!fault} onPress={() => onDone(range)} />
          </Column>
        </Row>
      }
    >
      <Segments
        label={t('hours.title')}
        value={end}
        onChange={setEnd}
        options={ENDS.map(value => ({ value, label: t(`hours.${value}`, { time: range[value] }) }))}
      />
      <Column role="radiogroup" aria-label={t('hours.hour')}>
        {HOUR_ROWS.map(hours => (
          <Row key={hours[0]} gap="xs">
            {hours.map(each => (
              <Chip
                key={each}
                grow
                label={each}
                selected={each === hour}
                onPress={() => setTime(`${each}:${minute}`)}
              />
            ))}
          </Row>
        ))}
      </Column>
      <Row role="radiogroup" aria-label={t('hours.minutes')} gap="xs">
        {MINUTES.map(each => (
          <Chip
            key={each}
            grow
            label={`:${each}`}
            selected={each === minute}
            onPress={() => setTime(`${hour}:${each}`)}
          />
        ))}
      </Row>
      {fault ? (
        <FieldError message={fault} />
      ) : (
        <AppText variant="caption" color="muted" aria-live="polite">
          {t(range.close < range.open ? 'hours.overnight' : 'hours.sameDay', range)}
        </AppText>
      )}
    </Sheet>
  );
}
