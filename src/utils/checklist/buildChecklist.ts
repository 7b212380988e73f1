import type { ComplaintGroup, Recall, Vehicle } from '../../services/api/generated/schema';
import { formatCount, joinDetails } from '../format';
import { hasAdvisory } from '../safety/recalls';
import { type ChecklistItem, getVehicleTraits } from './checklistItem';
import { PAPERWORK_ITEMS, RECALL_LOOKUP_ITEM } from './paperworkItems';
import { TEST_DRIVE_ITEMS } from './testDriveItems';
import { WALK_AROUND_ITEMS } from './walkAroundItems';

const MAX_COMPLAINT_ITEM_COUNT = 3;

const PHASES = [
  { title: 'Walk-around', items: WALK_AROUND_ITEMS },
  { title: 'Test drive', items: TEST_DRIVE_ITEMS },
  { title: 'Paperwork', items: PAPERWORK_ITEMS },
];

export interface ChecklistEntry extends ChecklistItem {
  /** The model year's complaints and recalls about this item. Null without any. */
  evidence: string | null;
}

/** Each item that applies appears once, in `priorityEntries` or in a phase. */
export interface Checklist {
  priorityEntries: ChecklistEntry[];
  phases: { title: string; entries: ChecklistEntry[] }[];
}

interface SafetyRecords {
  /** Largest first. */
  complaintGroups: ComplaintGroup[];
  recalls: Recall[];
}

export function listChecklistItems(vehicle: Vehicle): ChecklistItem[] {
  const vehicleTraits = getVehicleTraits(vehicle);
  return PHASES.flatMap(({ items }) => items).filter(({ traits = [] }) =>
    traits.every(trait => vehicleTraits[trait]),
  );
}

function describeEvidence(
  item: ChecklistItem,
  { complaintGroups, recalls }: SafetyRecords,
): string | null {
  const { componentKeys = [] } = item;
  // A complaint can count in several groups, so the largest is cited instead of their sum.
  const group = complaintGroups.find(({ key }) => componentKeys.includes(key));
  const recallCount = recalls.filter(
    ({ componentKey }) => item === RECALL_LOOKUP_ITEM || componentKeys.includes(componentKey),
  ).length;
  return (
    joinDetails([
      group && formatCount(group.count, 'complaint'),
      recallCount > 0 && formatCount(recallCount, 'recall'),
    ]) || null
  );
}

function listPriorityItems(
  items: ChecklistItem[],
  { complaintGroups, recalls }: SafetyRecords,
): ChecklistItem[] {
  function findItems(keys: ComplaintGroup['key'][]): ChecklistItem[] {
    return [
      ...new Set(keys.flatMap(key => items.filter(item => item.componentKeys?.includes(key)))),
    ];
  }

  const lookupItems = recalls.length > 0 ? [RECALL_LOOKUP_ITEM] : [];
  const urgentItems = findItems(recalls.filter(hasAdvisory).map(recall => recall.componentKey));
  const complaintItems = findItems(complaintGroups.map(group => group.key)).slice(
    0,
    MAX_COMPLAINT_ITEM_COUNT,
  );
  return [...new Set([...lookupItems, ...urgentItems, ...complaintItems])];
}

export function buildChecklist(vehicle: Vehicle, records: SafetyRecords): Checklist {
  const items = listChecklistItems(vehicle);
  const priorityItems = listPriorityItems(items, records);
  const otherItems = items.filter(item => !priorityItems.includes(item));

  function createEntry(item: ChecklistItem): ChecklistEntry {
    return { ...item, evidence: describeEvidence(item, records) };
  }

  return {
    priorityEntries: priorityItems.map(createEntry),
    phases: PHASES.map(phase => ({
      title: phase.title,
      entries: otherItems.filter(item => phase.items.includes(item)).map(createEntry),
    })),
  };
}
