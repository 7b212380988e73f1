export interface ComparisonCell {
  /** Null when there is no figure; `note` then says why. */
  text: string | null;
  note?: string;
  /** The bounds of the figure's score; higher is better. A cell without them is not ranked. */
  scoreRange?: [minimum: number, maximum: number];
  /** The unit or premise of the score. Scores compare only when it is equal. */
  basis?: string;
}

export function createExactRange(score: number): [number, number] {
  return [score, score];
}

/**
 * Returns the index of the cell whose minimum score exceeds every other maximum. Returns null for
 * a tie, overlapping ranges, different bases, or fewer than two scored cells.
 */
export function findBestIndex(cells: ComparisonCell[]): number | null {
  const scoredCells = cells.flatMap(({ scoreRange, basis }, index) =>
    scoreRange ? { index, basis, minimum: scoreRange[0], maximum: scoreRange[1] } : [],
  );
  if (scoredCells.length < 2 || new Set(scoredCells.map(cell => cell.basis)).size > 1) return null;

  const bestCell = scoredCells.find(cell =>
    scoredCells.every(other => other === cell || cell.minimum > other.maximum),
  );
  return bestCell?.index ?? null;
}
