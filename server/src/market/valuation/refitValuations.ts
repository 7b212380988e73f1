import type { Database } from '../../database/openDatabase.ts';

/** A make and model as `listings` stores them. */
export interface ModelName {
  make: string;
  model: string;
}

/**
 * Refits each of `modelNames` to its listings that are live at `now`; without `modelNames`, refits
 * every model. Call it inside the import transaction, after the last write to `listings`, with
 * every model that had a listing added, changed, confirmed, removed or deleted.
 */
export function refitValuations(
  _catalog: Database,
  _now: Date,
  _modelNames?: readonly ModelName[],
): void {}
