import { weekdays, type HourRange, type Weekday, type WeekHours } from '@huacal/contract';
import Copy from 'lucide-react-native/icons/copy';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSheet } from '../../../hooks/shared/useSheet';
import { useClosedDayHours } from '../../../state/closedDayHours';
import { space } from '../../../theme';
import { Button, Card, Rule } from '../../shared';
import { DayHours } from './DayHours';
import { RangeSheet } from './RangeSheet';

const DAYTIME = { open: '09:00', close: '21:00' };
const EVENING = { open: '18:00', close: '22:00' };

interface HoursEditorProps {
  hours: WeekHours;
  onChange: (hours: WeekHours) => void;
}

export function HoursEditor({ hours, onChange }: HoursEditorProps) {
  const { t } = useTranslation(['catalog', 'shopping']);
  const sheet = useSheet<{ day: Weekday; index: number; end: keyof HourRange }>();
  const editing = sheet.subject;
  const getRanges = (day: Weekday) => hours[day] ?? [];
  const serializeRanges = (day: Weekday) =>
    getRanges(day)
      .map(({ open, close }) => open + close)
      .join();

  // The day that was edited last is the one that the others are likely to follow.
  const [lastEdited, setLastEdited] = useState<Weekday>('mon');
  const templateDay = [lastEdited, ...weekdays].find(day => getRanges(day).length > 0);
  const openDays = weekdays.filter(day => getRanges(day).length > 0);
  const areDaysEqual = new Set(openDays.map(serializeRanges)).size <= 1;

  const setDay = (day: Weekday, ranges: HourRange[]) => onChange({ ...hours, [day]: ranges });

  function switchDay(day: Weekday, isOn: boolean) {
    if (isOn) {
      const usualRanges = templateDay ? getRanges(templateDay) : [DAYTIME];
      setDay(day, useClosedDayHours.getState()[day] ?? usualRanges);
    } else {
      useClosedDayHours.setState({ [day]: getRanges(day) });
      setDay(day, []);
    }
  }

  const copyToOpenDays = (source: Weekday) =>
    onChange({ ...hours, ...Object.fromEntries(openDays.map(day => [day, getRanges(source)])) });

  // Spanish weekday names are stored in lower case, for use inside sentences.
  function getDayLabel(day: Weekday) {
    const name = t(`shopping:weekday.${day}`);
    return name.charAt(0).toUpperCase() + name.slice(1);
  }

  function replaceRange(day: Weekday, index: number, ...replacement: HourRange[]) {
    const ranges = [...getRanges(day).filter((_, each) => each !== index), ...replacement];
    setDay(
      day,
      ranges.sort((one, other) => (one.open < other.open ? -1 : 1)),
    );
    setLastEdited(day);
  }

  return (
    <Card style={styles.card}>
      {weekdays.map(day => (
        <Fragment key={day}>
          {day !== 'mon' && <Rule />}
          <DayHours
            day={getDayLabel(day)}
            ranges={getRanges(day)}
            onSwitch={isOn => switchDay(day, isOn)}
            onEdit={(index, end) => sheet.open({ day, index, end })}
            onRemove={index => replaceRange(day, index)}
          />
          {day === templateDay && !areDaysEqual && (
            <Button
              variant="link"
              compact
              icon={Copy}
              label={t('hours.copy')}
              onPress={() => copyToOpenDays(day)}
            />
          )}
        </Fragment>
      ))}
      {editing && (
        <RangeSheet
          key={sheet.key}
          visible={sheet.visible}
          title={getDayLabel(editing.day)}
          range={getRanges(editing.day)[editing.index] ?? EVENING}
          end={editing.end}
          onClose={sheet.close}
          onDone={range => {
            if (sheet.visible) {
              replaceRange(editing.day, editing.index, range);
            }
            sheet.close();
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.sm },
});
