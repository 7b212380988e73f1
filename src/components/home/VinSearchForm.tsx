import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useVinSearch } from '../../hooks/useVinSearch';
import type { VinFieldRequest } from '../../navigation/routes';
import { hasErrorStatus } from '../../services/api/ApiError';
import { findVinProblem, type VinProblem } from '../../utils/vin/findVinProblem';
import { normalizeVinInput } from '../../utils/vin/normalizeVinInput';
import { Column } from '../Column';
import { ErrorBanner } from '../ErrorState';
import { ScannedPaintWriter } from './ScannedPaintWriter';
import { VinField } from './VinField';
import { VinProblemBanner } from './VinProblemBanner';

/** A native field cannot take focus until the screen transition has attached it to the window. */
const FOCUS_DELAY_MS = 300;

interface ScannedPaint {
  vin: string;
  code: string;
  isSearched: boolean;
}

interface VinSearchFormProps {
  request?: VinFieldRequest;
  onRequestHandled: () => void;
}

export function VinSearchForm({ request, onRequestHandled }: VinSearchFormProps): ReactElement {
  const { haptics } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const search = useVinSearch();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<VinProblem | null>(null);
  // Outlives a refused search, so that the code still applies after a purchase or a retry.
  const [scannedPaint, setScannedPaint] = useState<ScannedPaint | null>(null);
  const fieldRef = useRef<TextInput>(null);

  function changeText(newText: string): void {
    setText(normalizeVinInput(newText));
    setProblem(null);
    if (!search.isPending) search.reset();
  }

  function searchVin(vin: string): void {
    if (search.isPending) return;
    changeText(vin);
    Keyboard.dismiss();
    search.mutate(vin, {
      onSuccess() {
        haptics.playFeedback('impact');
        setScannedPaint(paint => (paint?.vin === vin ? { ...paint, isSearched: true } : paint));
      },
    });
  }

  function validateAndSearch(vin: string): void {
    const foundProblem = findVinProblem(vin);
    changeText(vin);
    if (!foundProblem) return searchVin(vin);
    haptics.playFeedback('warning');
    setProblem(foundProblem);
  }

  const handleReturn = useEffectEvent(() => {
    if (search.isSuccess) changeText('');
    if (!request) return;
    onRequestHandled();
    if (request.action === 'focus') {
      setTimeout(() => fieldRef.current?.focus(), FOCUS_DELAY_MS);
      return;
    }
    if (request.action === 'resume') return searchVin(request.vin);
    const { vin, paintCode } = request;
    if (paintCode) setScannedPaint({ vin, code: paintCode, isSearched: false });
    validateAndSearch(vin);
  });
  useEffect(() => {
    if (isFocused) handleReturn();
  }, [isFocused, request]);

  return (
    <Column>
      <VinField
        ref={fieldRef}
        value={text}
        isSearching={search.isPending}
        onChangeText={changeText}
        onSubmit={() => validateAndSearch(text)}
        onScan={() => navigation.navigate('Scanner')}
      />
      {problem && <VinProblemBanner vin={text} problem={problem} onSearch={searchVin} />}
      {!hasErrorStatus(search.error, 402) && <ErrorBanner error={search.error} />}
      {scannedPaint?.isSearched && (
        <ScannedPaintWriter
          vin={scannedPaint.vin}
          code={scannedPaint.code}
          onDone={() => setScannedPaint(null)}
        />
      )}
    </Column>
  );
}
