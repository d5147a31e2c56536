import { ALL_DAY, weekdayAt, weekdays, type HourRange, type Store } from '@huacal/contract';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTown } from '../../hooks/shared/useTown';
import { serverNow } from '../../state/link';
import { AppText, ListRow, Row, Sheet, Well } from '../shared';

interface HoursSheetProps {
  store: Store;
  visible: boolean;
  onClose: () => void;
}

/** A store's whole week, with today marked. */
export function HoursSheet({ store, ...sheet }: HoursSheetProps) {
  const { t } = useTranslation('shopping');
  const today = weekdayAt(serverNow(), useTown().timeZone);
  const worded = ({ open, close }: HourRange) =>
    open === ALL_DAY.open && close === ALL_DAY.close ? t('opening.allDay') : `${open}–${close}`;

  return (
    <Sheet {...sheet} title={t('store.hours')}>
      <Well>
        {weekdays.map(weekday => {
          const look = weekday === today ? ({ weight: 'bold', color: 'brandText' } as const) : {};
          return (
            <Row key={weekday} top>
              <AppText {...look} grow style={styles.day}>
                {t(`weekday.${weekday}`)}
              </AppText>
              <AppText {...look} align="right">
                {store.hours[weekday]?.map(worded).join('\n') || t('store.closed')}
              </AppText>
            </Row>
          );
        })}
      </Well>
      {store.addressText ? (
        <ListRow icon={MapPin} label={store.name} detail={store.addressText} />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: { textTransform: 'capitalize' },
});
