import { useFuelEconomy } from '../../hooks/useFuelEconomy';
import { useReportHeader } from '../../hooks/useReportHeader';
import { useReportInput } from '../../hooks/useReportInput';
import { useSections } from '../../hooks/useSections';
import type { Vehicle } from '../../services/api/generated/schema';
import { buildSticker, type Sticker } from '../../utils/sticker/buildSticker';
import { useStickerDraft } from './useStickerDraft';

interface StickerState {
  sticker: Sticker;
  /** True while a section that the sticker prints is still loading. */
  isLoading: boolean;
  /** Null unless a section has failed to load. */
  retryFailedSections: (() => void) | null;
}

export function useSticker(vehicle: Vehicle): StickerState {
  const { vin } = vehicle;
  const [draft] = useStickerDraft(vin);
  const [askingPrice] = useReportInput(vin, 'askingPrice');
  const [enteredMileage] = useReportInput(vin, 'mileage');
  const decodeCredits = useReportHeader(vin, ({ source, asOf }) => [{ source, asOf }]).data ?? [];
  const fuelEconomy = useFuelEconomy(vin);
  const fuelState = useSections(vin, ['fuelEconomy']);
  const ratingsState = useSections(vin, ['safetyRatings']);

  const states = [fuelState, ratingsState];
  const failedStates = states.filter(state => state.status === 'error');
  const sectionCredits = states.flatMap(state =>
    state.status === 'available' ? state.credits : [],
  );
  return {
    sticker: buildSticker({
      vehicle,
      draft,
      askingPrice,
      enteredMileage,
      fuelEconomy,
      safetyRatings: ratingsState.status === 'available' ? ratingsState.data.safetyRatings : null,
      credits: [...decodeCredits, ...sectionCredits],
    }),
    isLoading: states.some(state => state.status === 'loading'),
    retryFailedSections:
      failedStates.length > 0 ? () => failedStates.forEach(state => state.retry()) : null,
  };
}
