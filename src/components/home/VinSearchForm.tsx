import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useVinSearch } from '../../hooks/useVinSearch';
import { hasErrorStatus } from '../../services/api/ApiError';
import { findVinProblem, type VinProblem } from '../../utils/vin/findVinProblem';
import { normalizeVinInput } from '../../utils/vin/normalizeVinInput';
import { Column } from '../Column';
import { ErrorBanner } from '../ErrorState';
import { VinField } from './VinField';
import { VinProblemBanner } from './VinProblemBanner';

interface VinSearchFormProps {
  /** A VIN from another screen, which fills the field and is submitted once. */
  submittedVin?: string;
  onSubmittedVinHandled: () => void;
}

export function VinSearchForm({
  submittedVin,
  onSubmittedVinHandled,
}: VinSearchFormProps): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const search = useVinSearch();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<VinProblem | null>(null);

  function changeText(newText: string): void {
    setText(normalizeVinInput(newText));
    setProblem(null);
    if (!search.isPending) search.reset();
  }

  function searchVin(vin: string): void {
    if (search.isPending) return;
    changeText(vin);
    Keyboard.dismiss();
    search.mutate(vin);
  }

  function validateAndSearch(vin: string): void {
    const foundProblem = findVinProblem(vin);
    changeText(vin);
    if (foundProblem) setProblem(foundProblem);
    else searchVin(vin);
  }

  const handleReturn = useEffectEvent(() => {
    if (submittedVin !== undefined) {
      onSubmittedVinHandled();
      validateAndSearch(submittedVin);
    } else if (search.isSuccess) {
      changeText('');
    }
  });
  useEffect(() => {
    if (isFocused) handleReturn();
  }, [isFocused, submittedVin]);

  return (
    <Column>
      <VinField
        value={text}
        isSearching={search.isPending}
        onChangeText={changeText}
        onSubmit={() => validateAndSearch(text)}
        onScan={() => navigation.navigate('Scanner')}
      />
      {problem && <VinProblemBanner vin={text} problem={problem} onSearch={searchVin} />}
      {!hasErrorStatus(search.error, 402) && <ErrorBanner error={search.error} />}
    </Column>
  );
}
