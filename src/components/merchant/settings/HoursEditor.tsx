import {
  sameEveryDay,
  weekdays,
  type HourRange,
  type Weekday,
  type WeekHours,
} from '@huacal/contract';
import Copy from 'lucide-react-native/icons/copy';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSheet } from '../../../hooks/useSheet';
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
  const rangesOf = (day: Weekday) => hours[day] ?? [];
  const spelled = (day: Weekday) =>
    rangesOf(day)
      .map(({ open, close }) => open + close)
      .join();

  // The day that was edited last is the one that the others are likely to follow.
  const [lastEdited, setLastEdited] = useState<Weekday>('mon');
  const model = [lastEdited, ...weekdays].find(day => rangesOf(day).length > 0);
  const areAlike = weekdays.every(day => spelled(day) === spelled('mon'));

  const setDay = (day: Weekday, ranges: HourRange[]) => onChange({ ...hours, [day]: ranges });

  function replaceRange(day: Weekday, index: number, ...replacement: HourRange[]) {
    const ranges = [...rangesOf(day).filter((_, each) => each !== index), ...replacement];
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
            day={t(`shopping:weekday.${day}`)}
            ranges={rangesOf(day)}
            onSwitch={isOn => setDay(day, isOn ? (model ? rangesOf(model) : [DAYTIME]) : [])}
            onEdit={(index, end) => sheet.open({ day, index, end })}
            onRemove={index => replaceRange(day, index)}
          />
          {day === model && !areAlike && (
            <Button
              variant="link"
              compact
              icon={Copy}
              label={t('hours.copy')}
              onPress={() => onChange(sameEveryDay(rangesOf(day)))}
            />
          )}
        </Fragment>
      ))}
      {editing && (
        <RangeSheet
          key={sheet.key}
          visible={sheet.visible}
          title={t(`shopping:weekday.${editing.day}`)}
          range={rangesOf(editing.day)[editing.index] ?? EVENING}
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
