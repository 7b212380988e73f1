import type { ChecklistItem } from './checklistItem';

export const WALK_AROUND_ITEMS: ChecklistItem[] = [
  {
    key: 'bodywork',
    title: 'Paint and panels',
    instruction: 'Look for mismatched paint, uneven gaps and overspray.',
    componentKeys: ['body'],
  },
  {
    key: 'underside',
    title: 'Rust and leaks',
    instruction: 'Look underneath for flaking rust, bent metal and drips.',
  },
  {
    key: 'tires',
    title: 'Tires and wheels',
    instruction: 'Look for even tread, and no cracks, bulges or bent rims.',
    componentKeys: ['tiresAndWheels'],
  },
  {
    key: 'lights',
    title: 'Lights',
    instruction: 'Try the low and high beams, signals and brake lights.',
    componentKeys: ['lights'],
  },
  {
    key: 'glass',
    title: 'Glass and wipers',
    instruction: 'Look for chips. Run the wipers, washers and defroster.',
    traits: ['car'],
    componentKeys: ['visibility'],
  },
  {
    key: 'doors',
    title: 'Doors and locks',
    instruction: 'Open, shut and lock each door, the hood and the back.',
    traits: ['car'],
    componentKeys: ['latches'],
  },
  {
    key: 'convertibleTop',
    title: 'Convertible top',
    instruction: 'Lower and raise it fully. Look for tears and wet seals.',
    traits: ['convertible'],
  },
  {
    key: 'truckBed',
    title: 'Bed and hitch',
    instruction: 'Look for a bent floor, rusty mounts and heavy towing wear.',
    traits: ['pickup'],
  },
  {
    key: 'seats',
    title: 'Seats and belts',
    instruction: 'Move each seat. Buckle each belt and give it a sharp tug.',
    traits: ['car'],
    componentKeys: ['seats', 'seatBelts'],
  },
  {
    key: 'waterDamage',
    title: 'Signs of flooding',
    instruction: 'Lift the mats. Check for damp, silt and a musty smell.',
    traits: ['car'],
  },
  {
    key: 'fluids',
    title: 'Engine fluids',
    instruction: 'With the engine cold, look for low levels and milky oil.',
    traits: ['engine'],
  },
  {
    key: 'fuelSystem',
    title: 'Fuel system',
    instruction: 'It should start promptly, with no smell of fuel.',
    traits: ['engine'],
    componentKeys: ['fuelSystem'],
  },
  {
    key: 'charging',
    title: 'Charging',
    instruction: 'Plug in and watch it charge. Check the port and cable.',
    traits: ['plugIn'],
  },
  {
    key: 'finalDrive',
    title: 'Chain, belt or shaft',
    instruction: 'Look for slack, hooked teeth, cracks and leaks.',
    traits: ['motorcycle'],
  },
  {
    key: 'forks',
    title: 'Forks and frame',
    instruction: 'Look for oily seals, and scrapes from a fall.',
    traits: ['motorcycle'],
    componentKeys: ['suspension'],
  },
];
