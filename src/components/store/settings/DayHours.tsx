import { ALL_DAY, limits, type HourRange } from '@huacal/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { size } from '../../../theme';
import { AppText, Chip, Column, IconButton, Row, Toggle } from '../../shared';

interface DayHoursProps {
  day: string;
  ranges: HourRange[];
  onSwitch: (isOn: boolean) => void;
  /** An index past the last range adds one. */
  onEdit: (index: number, end: keyof HourRange) => void;
  onRemove: (index: number) => void;
}

export function DayHours({ day, ranges, onSwitch, onEdit, onRemove }: DayHoursProps) {
  const { t } = useTranslation('catalog');
  const isOn = ranges.length > 0;
  const isFull =
    ranges.length >= limits.rangesPerDay ||
    ranges.some(({ open, close }) => open === ALL_DAY.open && close === ALL_DAY.close);

  const timeChip = (range: HourRange, index: number, end: keyof HourRange) => (
    <Chip
      grow
      label={range[end]}
      spokenLabel={`${day}: ${t(`hours.${end}`, { time: range[end] })}`}
      onPress={() => onEdit(index, end)}
    />
  );

  return (
    <Column>
      <Row>
        <AppText weight="bold" color={isOn ? 'ink' : 'muted'} grow>
          {day}
        </AppText>
        {!isOn && (
          <AppText variant="caption" color="muted">
            {t('hours.closed')}
          </AppText>
        )}
        {ranges.some(({ open, close }) => close < open) && (
          <AppText variant="caption" color="muted">
            {t('hours.pastMidnight')}
          </AppText>
        )}
        <Toggle label={day} value={isOn} onChange={onSwitch} />
      </Row>
      {ranges.map((range, index) => (
        <Row key={index}>
          {timeChip(range, index, 'open')}
          <AppText color="muted" aria-hidden>
            –
          </AppText>
          {timeChip(range, index, 'close')}
          {index === 0 ? (
            <IconButton
              icon={Plus}
              variant="tint"
              size={size.chip}
              label={t('hours.add', { day })}
              disabled={isFull}
              onPress={() => onEdit(ranges.length, 'open')}
            />
          ) : (
            <IconButton
              icon={X}
              variant="plain"
              label={t('hours.remove', { day, ...range })}
              onPress={() => onRemove(index)}
            />
          )}
        </Row>
      ))}
    </Column>
  );
}
