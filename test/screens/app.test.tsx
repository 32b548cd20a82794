import { afterEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { App, createRuntime } from '../../src/App';
import { CrashBoundary } from '../../src/components/CrashBoundary';
import { disposePhones, TestPhone } from '../support/testPhone';

const getItemInputs = () => screen.getAllByLabelText('List item');
const getItemTexts = () => getItemInputs().map((input) => input.props.value);

async function typeFirstItem(text) {
  const phone = new TestPhone();
  const runtime = createRuntime(phone.device);
  phone.services = await runtime.getServices();
  render(<App runtime={runtime} />);

  fireEvent.press(
    await screen.findByRole('button', { name: 'New checklist' }, { timeout: 30_000 }),
  );
  const input = await screen.findByLabelText('List item', {}, { timeout: 30_000 });
  fireEvent.changeText(input, text);
  return input;
}

afterEach(async () => {
  await new Promise(setImmediate);
  await disposePhones();
});

test('the phone keyboard’s Enter splits an item at the caret, and keeps the same input', async () => {
  const input = await typeFirstItem('milkeggs');
  fireEvent(input, 'selectionChange', { nativeEvent: { selection: { start: 4, end: 4 } } });
  fireEvent(input, 'submitEditing');
  await screen.findByText('Saved', {}, { timeout: 30_000 });

  expect(getItemTexts()).toEqual(['milk', 'eggs']);
  expect(getItemInputs()[1] === input).toBe(true);
});

test('a screen that fails to render offers Try again', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function FaultyScreen() {
    if (isBroken) throw new Error('injected failure');
    return <Text>Recovered</Text>;
  }
  render(
    <CrashBoundary>
      <FaultyScreen />
    </CrashBoundary>,
  );

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Recovered')).toBeTruthy();
  consoleError.mockRestore();
});
