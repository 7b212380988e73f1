import { extractVinFromBarcode, extractVinFromText } from './extractVin';
import { extractPaintCode, findBarcodeCandidates, findTextCandidates } from './findVinCandidates';

/** One barcode, or all recognized text, of a camera frame. `content` may hold personal data. */
export interface ScanReading {
  /** `checksummedBarcode` is any format that detects its own read errors. Code 39 does not. */
  kind: 'checksummedBarcode' | 'code39' | 'text';
  content: string;
}

export interface ScanResult {
  vin: string;
  paintCode: string | null;
}

/** Takes one frame's `readings` and returns a result once a VIN is confirmed. */
export type ScanConfirmer = (readings: ScanReading[], timestampMs: number) => ScanResult | null;

interface Candidate extends ScanResult {
  isValid: boolean;
  isChecksummed: boolean;
}

interface ReadHistory {
  frameCount: number;
  firstReadMs: number;
  lastReadMs: number;
}

const VALID_VIN_FRAME_COUNT = 2;
const INVALID_VIN_FRAME_COUNT = 3;
/** Leaves text recognition time to find a valid VIN beside a damaged barcode. */
const INVALID_VIN_DURATION_MS = 3000;
const HISTORY_TIMEOUT_MS = 5000;

function parseReading({ kind, content }: ScanReading): Candidate[] {
  const [extractVin, findCandidates] =
    kind === 'text'
      ? [extractVinFromText, findTextCandidates]
      : [extractVinFromBarcode, findBarcodeCandidates];
  const validVin = extractVin(content);
  const vin = validVin ?? findCandidates(content)[0];
  if (!vin) return [];
  return [
    {
      vin,
      paintCode: extractPaintCode(content),
      isValid: validVin !== null,
      isChecksummed: kind === 'checksummedBarcode',
    },
  ];
}

function isConfirmed({ isValid, isChecksummed }: Candidate, history: ReadHistory): boolean {
  if (isValid) return isChecksummed || history.frameCount >= VALID_VIN_FRAME_COUNT;
  return (
    history.frameCount >= INVALID_VIN_FRAME_COUNT &&
    history.lastReadMs - history.firstReadMs >= INVALID_VIN_DURATION_MS
  );
}

/** A VIN that fails the check digit is confirmed too, but only after it has been read steadily. */
export function createScanConfirmer(): ScanConfirmer {
  const historiesByVin = new Map<string, ReadHistory>();

  function recordRead(vin: string, timestampMs: number): ReadHistory {
    const previous = historiesByVin.get(vin);
    const history =
      previous && timestampMs - previous.lastReadMs <= HISTORY_TIMEOUT_MS
        ? { ...previous, frameCount: previous.frameCount + 1, lastReadMs: timestampMs }
        : { frameCount: 1, firstReadMs: timestampMs, lastReadMs: timestampMs };
    historiesByVin.set(vin, history);
    return history;
  }

  return (readings, timestampMs) => {
    const allCandidates = readings.flatMap(parseReading);
    const validCandidates = allCandidates.filter(candidate => candidate.isValid);
    const candidates = validCandidates.length > 0 ? validCandidates : allCandidates;

    for (const vin of new Set(candidates.map(candidate => candidate.vin))) {
      const history = recordRead(vin, timestampMs);
      const matches = candidates.filter(candidate => candidate.vin === vin);
      if (matches.some(candidate => isConfirmed(candidate, history))) {
        return { vin, paintCode: matches.find(match => match.paintCode)?.paintCode ?? null };
      }
    }
    return null;
  };
}
