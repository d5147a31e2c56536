import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform, Text } from 'react-native';
import { Dialog } from '../../src/components/shared/Dialog';
import { Sheet } from '../../src/components/shared/Sheet';
import { translator } from '../../src/copy';
import { setPorts } from '../../src/services/core/ports';
import { portsFor } from './support/ports';

// The real component, which on iOS keeps its native view mounted until that reports `onDismiss`.
jest.unmock('react-native/Libraries/Modal/Modal');
jest.useFakeTimers();
setPorts(portsFor(''));

const OPENING_MS = 400;
const CLOSING_MS = 250;
const IS_IOS = Platform.OS === 'ios';

const wrapper = ({ children }) => <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getNativeModals = () => screen.UNSAFE_queryAllByType('RCTModalHostView');

// Ends the dismissal of the previous test's modal.
beforeEach(() => {
  jest.runOnlyPendingTimers();
});

async function renderDirtySheet(onClose) {
  render(
    <Sheet visible dirty title="Product" onClose={onClose}>
      <Text>Form</Text>
    </Sheet>,
    { wrapper },
  );
  await advanceTime(OPENING_MS);
  fireEvent.press(screen.getByRole('button', { name: translator.t('close') }));
  await advanceTime(OPENING_MS);
}

function Dialogs({ titles = ['First', 'Second'], visibleTitle }) {
  return titles.map(title => (
    <Dialog key={title} visible={title === visibleTitle} title={title} onClose={jest.fn()} />
  ));
}

async function renderFirstDialog() {
  render(<Dialogs visibleTitle="First" />, { wrapper });
  await advanceTime(OPENING_MS);
}

/** Checks that `title` waits for the native dismissal, which only iOS performs asynchronously. */
function finishDismissalBefore(title) {
  if (IS_IOS) {
    expect(getNativeModals().map(modal => modal.props.visible)).toEqual([false]);
    fireEvent(getNativeModals()[0], 'dismiss');
  }
  expect(getNativeModals().map(modal => modal.props.visible)).toEqual([true]);
  expect(screen.getByText(title)).toBeOnTheScreen();
}

test("a dialog in a sheet shares the sheet's native modal", async () => {
  await renderDirtySheet(jest.fn());

  expect(screen.getByText(translator.t('discard.title'))).toBeOnTheScreen();
  expect(getNativeModals()).toHaveLength(1);
});

test('a dialog hides the sheet under it from screen readers', async () => {
  await renderDirtySheet(jest.fn());

  expect(screen.queryByText('Form')).toBeNull();
  expect(screen.getByText('Form', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('the back button closes the dialog and leaves the sheet', async () => {
  const onClose = jest.fn();
  await renderDirtySheet(onClose);

  fireEvent(getNativeModals()[0], 'requestClose');
  await advanceTime(CLOSING_MS);

  expect(screen.queryByText(translator.t('discard.title'))).toBeNull();
  expect(screen.getByText('Form')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('a modal is presented only after the previous one is dismissed', async () => {
  await renderFirstDialog();

  screen.rerender(<Dialogs visibleTitle="Second" />);
  expect(screen.queryByText('Second')).toBeNull();
  await advanceTime(CLOSING_MS);

  finishDismissalBefore('Second');
});

test('a modal reopens only after its own dismissal', async () => {
  await renderFirstDialog();
  screen.rerender(<Dialogs />);
  await advanceTime(CLOSING_MS);

  screen.rerender(<Dialogs visibleTitle="First" />);

  finishDismissalBefore('First');
});

test('a modal that was unmounted while open delays the next one on iOS', async () => {
  await renderFirstDialog();

  screen.rerender(<Dialogs titles={['Second']} visibleTitle="Second" />);
  expect(getNativeModals()).toHaveLength(IS_IOS ? 0 : 1);

  await advanceTime(OPENING_MS);
  expect(screen.getByText('Second')).toBeOnTheScreen();
});
