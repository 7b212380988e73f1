import { matchText, type TextRules } from '../../decoder/display/textRules.ts';
import type { ComponentKey } from '../componentKeySchema.ts';

export const COMPONENT_LABELS: Record<ComponentKey, string> = {
  airBags: 'Air bags',
  backupCamera: 'Backup camera',
  body: 'Body and structure',
  brakes: 'Brakes',
  driverAssistance: 'Driver assistance',
  electrical: 'Electrical system',
  engine: 'Engine',
  equipment: 'Equipment',
  fuelSystem: 'Fuel system',
  hybridSystem: 'Hybrid or electric drive',
  latches: 'Latches and locks',
  lights: 'Lights',
  powertrain: 'Transmission and driveline',
  seatBelts: 'Seat belts',
  seats: 'Seats',
  speedControl: 'Speed control',
  stabilityControl: 'Stability control',
  steering: 'Steering',
  suspension: 'Suspension',
  tiresAndWheels: 'Tires and wheels',
  visibility: 'Glass, wipers and mirrors',
  other: 'Other',
};

const COMPONENT_RULES: TextRules<ComponentKey> = [
  [/^AIR BAG/i, 'airBags'],
  [/^BACK OVER/i, 'backupCamera'],
  [/^STRUCTURE/i, 'body'],
  [/^(SERVICE|PARKING) BRAKE/i, 'brakes'],
  [/^(FORWARD COLLISION|LANE DEPARTURE|ELECTRICAL SYSTEM: ?ADAS)/i, 'driverAssistance'],
  [/^(HYBRID |ELECTRICAL SYSTEM: ?)PROPULSION/i, 'hybridSystem'],
  [/^(ELECTRICAL|COMMUNICATION)/i, 'electrical'],
  [/^ENGINE/i, 'engine'],
  [/^(EQUIPMENT|TRAILER HITCH)/i, 'equipment'],
  [/^FUEL/i, 'fuelSystem'],
  [/^LATCHES/i, 'latches'],
  [/^(EX|IN)TERIOR LIGHTING/i, 'lights'],
  [/^POWER TRAIN/i, 'powertrain'],
  [/^SEAT BELT/i, 'seatBelts'],
  [/^SEATS/i, 'seats'],
  [/^VEHICLE SPEED/i, 'speedControl'],
  [/^(ELECTRONIC STABILITY|TRACTION CONTROL)/i, 'stabilityControl'],
  [/^STEERING/i, 'steering'],
  [/^SUSPENSION/i, 'suspension'],
  [/^(TIRES|WHEELS)/i, 'tiresAndWheels'],
  [/^VISIBILITY/i, 'visibility'],
];

/** `componentPath` is NHTSA's colon-separated name, such as "AIR BAGS:FRONTAL". */
export function getComponentKey(componentPath: string): ComponentKey {
  return matchText(componentPath, COMPONENT_RULES) ?? 'other';
}
