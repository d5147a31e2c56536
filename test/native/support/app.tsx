import { act, cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { queryClient } from '../../../src/services/core/queries';
import { endSignIn } from '../../../src/services/core/tokens';
import { portsFor } from './ports';
import { setUpServerProcess } from './server';

configure({ asyncUtilTimeout: 30_000 });

// Answers from a real server arrive when they will, outside any act().
const HARMLESS = /not wrapped in act/;

/** Starts the server for a test file. Any console error fails the test that caused it. */
export function withServer() {
  const town = setUpServerProcess();
  let complaints;

  beforeEach(() => {
    complaints = jest
      .spyOn(console, 'error')
      .mockReset()
      .mockImplementation(() => {});
  });
  afterEach(async () => {
    await act(endSignIn);
    cleanup();
    queryClient.clear();
    expect(complaints.mock.calls.filter(([first]) => !HARMLESS.test(first))).toEqual([]);
  });
  return town;
}

export function openApp(town, person) {
  const ports = portsFor(town.url, town.tokens[person]);
  render(<App ports={ports} />);
  return ports;
}

export const press = async (role, name) =>
  fireEvent.press((await screen.findAllByRole(role, { name }))[0]);

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const sees = async text =>
  expect(await screen.findAllByText(text, { exact: false })).not.toEqual([]);

/** Jest lays nothing out, and some parts draw only once they know their size. */
export function layOut() {
  const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 400 } }, persist() {} };
  screen.root
    .findAll(node => node.type === 'View' && node.props.onLayout)
    .forEach(view => fireEvent(view, 'layout', event));
}
