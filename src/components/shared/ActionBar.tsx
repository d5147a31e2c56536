import { NavigationRouteContext, useIsFocused, type Route } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { createContext, useContext, useEffect } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { palette, size, space } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Stacks';
import { Tappable } from './Tappable';

export interface ActionBarItem {
  key: string;
  label: string;
  onPress(): void;
  /** Whether the screen of `route` shows the action itself. */
  isShownOn(route: Route<string>): boolean;
  /** Called when such a screen has the focus. */
  onShown?(): void;
}

/** Most urgent first. */
export const ActionBarContext = createContext<ActionBarItem[]>([]);

function useFocusedRoute() {
  const route = useContext(NavigationRouteContext);
  return useIsFocused() ? route : undefined;
}

export function useActionBarItem(): ActionBarItem | undefined {
  const items = useContext(ActionBarContext);
  const route = useFocusedRoute();
  return route && items.find(item => !item.isShownOn(route));
}

function useReportShownItems() {
  const items = useContext(ActionBarContext);
  const route = useFocusedRoute();
  useEffect(() => {
    items.filter(item => route && item.isShownOn(route)).forEach(item => item.onShown?.());
  }, [items, route]);
}

/** The strip under a header that leads to whatever awaits the user. It cannot be dismissed. */
export function ActionBar({ style }: { style?: StyleProp<ViewStyle> }) {
  const item = useActionBarItem();
  useReportShownItems();
  if (!item) {
    return null;
  }
  return (
    <Tappable
      key={item.key}
      label={item.label}
      aria-live="assertive"
      feedback="dim"
      onPress={item.onPress}
      style={[styles.bar, style]}
    >
      <Row>
        <BellRing size={size.icon} color={palette.driver} />
        <AppText variant="caption" weight="bold" color="white" grow>
          {item.label}
        </AppText>
        <ChevronRight size={size.icon} color={palette.white} />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: palette.ink },
});
