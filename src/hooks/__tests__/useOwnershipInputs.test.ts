import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand/vanilla';
import type { OwnershipInputs } from '../../services/api/generated/schema';
import { useOwnershipInputs } from '../useOwnershipInputs';

const VIN = '1HGCV1F39KA012345';
const mockStore = createStore(() => ({}));

jest.mock('../../context/SessionContext', () => ({
  useAccount: () => ({ inputsOutbox: { store: mockStore } }),
}));
jest.mock('../useReportHeader', () => ({
  useReportHeader: () => ({ data: { milesPerYear: 9000 } }),
}));

function renderMilesPerYear() {
  const useInputs = jest.fn(function useMilesPerYear() {
    return useOwnershipInputs(VIN, ['milesPerYear']);
  });
  renderHook(useInputs);
  return useInputs;
}

function queueEdit(ownership: OwnershipInputs) {
  act(() => mockStore.setState({ [`${VIN}/ownership`]: { vin: VIN, patch: { ownership } } }));
}

beforeEach(() => mockStore.setState({}, true));

test('does not re-render when another input changes', () => {
  const useInputs = renderMilesPerYear();

  queueEdit({ milesPerYear: 9000, aprPct: 6 });

  expect(useInputs).toHaveBeenCalledTimes(1);
});

test('an unsent edit that clears an input hides its stored value', () => {
  const useInputs = renderMilesPerYear();

  queueEdit({});

  expect(useInputs).toHaveLastReturnedWith({});
});
