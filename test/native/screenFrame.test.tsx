import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import {
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  Text,
} from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Screen, useBottomInset } from '../../src/components/shared/Screen';
import { useAndroidBack } from '../../src/hooks/shared/useAndroidBack';
import { setPorts } from '../../src/services/core/ports';

setPorts({ device: { getUptimeMs: () => 0 } });

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const KEYBOARD_HEIGHT = 300;

const Stack = createNativeStackNavigator();

function Providers({ children }) {
  return (
    <SafeAreaProvider initialMetrics={{ frame: FRAME, insets: INSETS }}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">{() => children}</Stack.Screen>
          <Stack.Screen name="Other">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </SafeAreaProvider>
  );
}

/** `action` is Show or Hide. Android emits only the Did events. */
function emitKeyboardEvent(action) {
  const eventName = `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${action}`;
  const endCoordinates = { screenY: FRAME.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  return act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

afterEach(async () => {
  await emitKeyboardEvent('Hide');
  jest.restoreAllMocks();
});

test('a screen that the system does not resize is padded by the keyboard height', async () => {
  render(
    <Screen offlineBanner={false} footer={<Text>Save</Text>}>
      <Text>Form</Text>
    </Screen>,
    { wrapper: Providers },
  );
  const container = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  fireEvent(container, 'layout', { nativeEvent: { layout: FRAME }, persist() {} });
  await emitKeyboardEvent('Show');
  await waitFor(() => expect(container).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT }));
});

test('the bottom inset is 0 while the keyboard covers the home indicator', async () => {
  const { result } = renderHook(useBottomInset, { wrapper: Providers });
  expect(result.current).toBe(INSETS.bottom);
  await emitKeyboardEvent('Show');
  expect(result.current).toBe(0);
});

if (Platform.OS === 'android') {
  test.each([
    { isEnabled: true, expectedCallCount: 1 },
    { isEnabled: false, expectedCallCount: 0 },
  ])(
    'the back button calls onBack $expectedCallCount times with isEnabled $isEnabled',
    ({ isEnabled, expectedCallCount }) => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      const onBack = jest.fn();
      renderHook(() => useAndroidBack(isEnabled, onBack), { wrapper: Providers });
      addListener.mock.calls.forEach(([, listener]) => listener());
      expect(onBack).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  test('the back button does not call onBack while another screen is focused', () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onBack = jest.fn();
    const { result } = renderHook(
      () => {
        useAndroidBack(true, onBack);
        return useNavigation();
      },
      { wrapper: Providers },
    );
    act(() => result.current.navigate('Other'));
    const [[, hookListener]] = addListener.mock.calls;
    hookListener();
    expect(onBack).not.toHaveBeenCalled();
  });
}
