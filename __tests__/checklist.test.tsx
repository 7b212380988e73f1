import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as checklistMarkModule from '../src/hooks/useChecklistMark';
import { findRequests, pressButton, renderReport, services } from './support/renderApp';

async function renderChecklist() {
  await renderReport();
  await waitFor(() => expect(screen.getByLabelText('Share report')).toBeEnabled());
  await pressButton('Open Checklist');
  await screen.findByText('Check these first');
}

function pressMark(label: string) {
  fireEvent.press(screen.getByLabelText(label));
}

test('a mark and its acknowledgement re-render only that row', async () => {
  const hookSpy = jest.spyOn(checklistMarkModule, 'useChecklistMark');
  await renderChecklist();
  hookSpy.mockClear();

  pressMark('Pass: Lights');
  await waitFor(() => expect(findRequests('patch /report/{vin}/inputs')).toHaveLength(1));
  await waitFor(() => expect(hookSpy.mock.calls.length).toBeGreaterThan(1));

  expect(new Set(hookSpy.mock.calls.map(([, itemKey]) => itemKey))).toEqual(new Set(['lights']));
});

test('marking a problem plays the warning haptic', async () => {
  const playFeedback = jest.spyOn(services.haptics, 'playFeedback');
  await renderChecklist();

  pressMark('Problem: Lights');

  expect(playFeedback).toHaveBeenLastCalledWith('warning');
});

test('a second press clears a mark', async () => {
  await renderChecklist();

  pressMark('Pass: Lights');
  pressMark('Pass: Lights');

  expect(screen.getByLabelText('Pass: Lights')).not.toBeChecked();
});

test('a note survives a change of status', async () => {
  await renderChecklist();
  pressMark('Problem: Lights');
  fireEvent.press(screen.getByLabelText(/^Problem note:/));
  fireEvent.changeText(screen.getByPlaceholderText(/^What did you see/), 'Left signal is out');
  fireEvent.press(screen.getByText('Done'));

  pressMark('Pass: Lights');
  pressMark('Problem: Lights');

  expect(screen.getByText('Left signal is out')).toBeOnTheScreen();
});
