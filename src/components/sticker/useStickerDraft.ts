import { useReportInput } from '../../hooks/useReportInput';
import type { StickerDraft } from '../../services/api/generated/schema';
import { EMPTY_STICKER_DRAFT } from '../../utils/sticker/buildSticker';

/** Returns the draft and a function that saves changes to some of its fields. */
export function useStickerDraft(
  vin: string,
): [StickerDraft, (changes: Partial<StickerDraft>) => void] {
  const [storedDraft, setDraft] = useReportInput(vin, 'sticker');
  const draft = storedDraft ?? EMPTY_STICKER_DRAFT;
  return [draft, changes => setDraft({ ...draft, ...changes })];
}
