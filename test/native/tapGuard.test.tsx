import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { List } from '../../src/components/shared/List';
import { Screen } from '../../src/components/shared/Screen';
import { Sheet } from '../../src/components/shared/Sheet';
import { Tappable } from '../../src/components/shared/Tappable';
import { translator } from '../../src/copy';
import { setPorts } from '../../src/services/core/ports';

jest.useFakeTimers();

const PAUSE_MS = 1_000;
let uptimeMs = 0;
setPorts({ device: { getUptimeMs: () => uptimeMs } });

const Stack = createNativeStackNavigator();

const wrapper = ({ children }) => (
  <I18nextProvider i18n={translator}>
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Test">{() => children}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  </I18nextProvider>
);

const onPress = jest.fn();
const control = <Tappable label="Save" onPress={onPress} />;

/** Emits a layout event on the nearest view around the text "Anchor" that observes its layout. */
const emitLayout = layout =>
  fireEvent(screen.getByText('Anchor'), 'layout', { nativeEvent: { layout } });

const tapControl = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));

beforeEach(() => {
  onPress.mockClear();
  // Ends the dismissal of the previous test's modal.
  jest.runOnlyPendingTimers();
});

function renderAndShift(element, distance) {
  render(element, { wrapper });
  emitLayout({ y: 200, height: 200 });
  uptimeMs += PAUSE_MS;
  emitLayout({ y: 200 + distance, height: 200 + distance });
}

describe.each([
  [
    'a sheet',
    <Sheet visible title="Anchor" onClose={jest.fn()}>
      {control}
    </Sheet>,
  ],
  [
    "a screen's body",
    <Screen scroll={false}>
      <Text>Anchor</Text>
      {control}
    </Screen>,
  ],
  [
    'a row under a header',
    <List data={['row']} renderItem={() => control} ListHeaderComponent={<Text>Anchor</Text>} />,
  ],
])('%s', (_name, element) => {
  test('ignores a tap just after it has moved', () => {
    renderAndShift(element, 60);
    tapControl();
    expect(onPress).not.toHaveBeenCalled();
  });

  test('accepts a tap once it has been at rest', () => {
    renderAndShift(element, 60);
    uptimeMs += PAUSE_MS;
    tapControl();
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('accepts a tap after a shift that leaves the finger on the control', () => {
    renderAndShift(element, 8);
    tapControl();
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

test("a sheet's footer accepts a tap just after the sheet has grown", () => {
  renderAndShift(<Sheet visible title="Anchor" footer={control} onClose={jest.fn()} />, -60);
  tapControl();
  expect(onPress).toHaveBeenCalledTimes(1);
});
