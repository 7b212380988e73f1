import { formatCount } from '../format';
import { hasValidCheckDigit, VIN_LENGTH } from './checkDigit';
import { replaceForbiddenLetters, suggestCorrections } from './suggestCorrections';

/** Before 1981, makers used serial numbers of these lengths. */
const PRE_1981_LENGTHS = { minimum: 5, maximum: 13 };

export interface VinProblem {
  title: string;
  message: string;
  /** VINs that the user may have meant. */
  suggestions?: string[];
  /** Some factory VINs fail the check digit, so that problem does not block a search. */
  allowsSearch?: boolean;
}

function findLengthProblem({ length }: string): VinProblem | null {
  if (length === VIN_LENGTH) return null;
  if (length === 0) {
    return { title: 'Enter a VIN', message: 'Type its 17 letters and numbers, or scan it.' };
  }

  const lengthSentence = `A VIN has 17 characters, and this has ${length}.`;
  if (length > VIN_LENGTH) return { title: 'This VIN is too long', message: lengthSentence };
  if (length >= PRE_1981_LENGTHS.minimum && length <= PRE_1981_LENGTHS.maximum) {
    return {
      title: 'Too short, or from before 1981',
      message: `${lengthSentence} Older vehicles have shorter numbers, which we can't look up.`,
    };
  }
  return {
    title: `This VIN is missing ${formatCount(VIN_LENGTH - length, 'character')}`,
    message: lengthSentence,
  };
}

function findLetterProblem(vin: string): VinProblem | null {
  const correctedVin = replaceForbiddenLetters(vin);
  if (correctedVin === vin) return null;
  return {
    title: 'A VIN never has I, O or Q',
    message: 'Those are usually the numbers 1 and 0.',
    suggestions: [correctedVin].filter(hasValidCheckDigit),
  };
}

function findCheckDigitProblem(vin: string): VinProblem | null {
  if (hasValidCheckDigit(vin)) return null;
  return {
    title: 'This VIN may be mistyped',
    message: "Its built-in check doesn't add up. Compare it with the vehicle before you search.",
    suggestions: suggestCorrections(vin),
    allowsSearch: true,
  };
}

/** Explains what is wrong with the normalized `vin`, or returns null when it is valid. */
export function findVinProblem(vin: string): VinProblem | null {
  return findLengthProblem(vin) ?? findLetterProblem(vin) ?? findCheckDigitProblem(vin);
}
