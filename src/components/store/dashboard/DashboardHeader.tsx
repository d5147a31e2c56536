import type { OwnStore } from '@huacal/contract';
import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import Store from 'lucide-react-native/icons/store';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIsShortWindow } from '../../../hooks/shared/useIsShortWindow';
import { useOpeningWords } from '../../../hooks/shared/useOpeningWords';
import { useStoreSwitch } from '../../../hooks/store/useOwnStore';
import { useIsStaff } from '../../../hooks/store/useStaff';
import { showFailure } from '../../../services/core/showFailure';
import { useIsOnline } from '../../../state/link';
import { palette, radius, size } from '../../../theme';
import { Band, Column, IconButton, Picture, Row, ToggleRow } from '../../shared';
import { PauseButton } from './PauseButton';

/** In a short window the open switch replaces the store's name, to leave room for an order. */
export const DashboardHeader = memo(function DashboardHeaderBody({ store }: { store?: OwnStore }) {
  const { t } = useTranslation('kitchen');
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const isStaff = useIsStaff();
  const logo = (
    <Picture
      path={store?.logoUrl}
      name={store?.name}
      category={store?.category}
      size={size.touch}
      thumbnail
      style={styles.logo}
    />
  );
  const settingsButton = !isStaff && (
    <IconButton
      icon={Settings}
      variant="brand"
      label={t('settings')}
      onPress={() => navigation.navigate('StoreSettings')}
    />
  );
  const openControls = store?.approved && (
    <>
      <Column grow>
        <OpenSwitch store={store} hasIcon={!isShortWindow} />
      </Column>
      {!isStaff && <PauseButton store={store} />}
    </>
  );

  if (openControls && isShortWindow) {
    return (
      <Band compact>
        <Row>
          {openControls}
          {settingsButton}
        </Row>
      </Band>
    );
  }
  return (
    <Band title={store?.name ?? 'Huacal'} leading={logo} trailing={settingsButton}>
      {openControls && <Row>{openControls}</Row>}
    </Band>
  );
});

function standingOf({ isOpen, openNow, pausedUntil }: OwnStore) {
  if (!isOpen || openNow) {
    return isOpen ? 'open' : 'closed';
  }
  return pausedUntil ? 'paused' : 'outsideHours';
}

function OpenSwitch({ store, hasIcon }: { store: OwnStore; hasIcon: boolean }) {
  const { t } = useTranslation('kitchen');
  const change = useStoreSwitch();
  const isOnline = useIsOnline();
  const isStaff = useIsStaff();
  const openingLine = useOpeningWords(store);
  return (
    <ToggleRow
      narrow
      icon={hasIcon ? Store : undefined}
      label={t(standingOf(store))}
      detail={store.isOpen ? openingLine : t('notTaking')}
      value={store.isOpen}
      disabled={isStaff || !isOnline || change.isPending}
      onChange={isOpen => change.mutate({ isOpen }, { onError: showFailure })}
    />
  );
}

const styles = StyleSheet.create({
  logo: { borderRadius: radius.round, backgroundColor: palette.white },
});
