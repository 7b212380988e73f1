import { useEffect, useEffectEvent } from 'react';
import { useReportInput } from '../../hooks/useReportInput';
import { useSectionData } from '../../hooks/useSections';
import type { Paint } from '../../services/api/generated/schema';
import { resolvePaintCode } from '../../utils/market/paint';

interface ScannedPaintWriterProps {
  /** A VIN whose search has succeeded. */
  vin: string;
  code: string;
  onDone: () => void;
}

/** Fills the empty `paint` input from `code` once the paint section can name its color. */
export function ScannedPaintWriter({ vin, code, onDone }: ScannedPaintWriterProps): null {
  const paint = useSectionData(vin, 'paint');
  const [chosenPaint, setChosenPaint] = useReportInput(vin, 'paint');

  const writePaint = useEffectEvent((loadedPaint: Paint) => {
    if (chosenPaint === null) setChosenPaint(resolvePaintCode(code, loadedPaint));
    onDone();
  });
  useEffect(() => {
    if (paint) writePaint(paint);
  }, [paint]);

  return null;
}
