import type { ChecklistItem } from './checklistItem';

export const RECALL_LOOKUP_ITEM: ChecklistItem = {
  key: 'recallLookup',
  title: 'Recall repairs',
  instruction: 'Look up this VIN at NHTSA to see if any recall is still open.',
};

export const PAPERWORK_ITEMS: ChecklistItem[] = [
  {
    key: 'vinMatch',
    title: 'Matching VINs',
    instruction: 'The VIN on the vehicle, its labels and the title must match.',
  },
  {
    key: 'title',
    title: 'Title',
    instruction: "Check the seller's name, liens, and salvage or flood brands.",
  },
  {
    key: 'odometer',
    title: 'Odometer',
    instruction: 'Compare it with the title and the service records.',
  },
  {
    key: 'historyReport',
    title: 'History report',
    instruction: "Read one for accidents and theft. We don't check those.",
  },
  RECALL_LOOKUP_ITEM,
  {
    key: 'serviceRecords',
    title: 'Service records',
    instruction: 'Look for regular service and repeated repairs.',
  },
  {
    key: 'hydrogenTanks',
    title: 'Hydrogen tanks',
    instruction: 'Read the expiration date on the label by the filler.',
    traits: ['fuelCell'],
    componentKeys: ['fuelSystem'],
  },
  {
    key: 'keys',
    title: 'Keys',
    instruction: 'Try every key and remote. Ask for the spare.',
  },
  {
    key: 'mechanic',
    title: 'Independent inspection',
    instruction: 'Have a mechanic you choose look it over before you pay.',
  },
  {
    key: 'writtenPrice',
    title: 'Price in writing',
    instruction: 'Get the full price, with every fee and any warranty.',
  },
];
