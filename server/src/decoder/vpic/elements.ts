/** Ids of the vPIC elements (decoded variables) that a Vehicle is built from. */
export const ELEMENT = {
  cabType: 4,
  bodyClass: 5,
  cylinderCount: 9,
  displacementCc: 11,
  displacementCubicInches: 12,
  displacementLiters: 13,
  doorCount: 14,
  driveType: 15,
  engineModel: 18,
  primaryFuel: 24,
  grossWeightClass: 25,
  modelId: 28,
  plantCity: 31,
  seatCount: 33,
  series: 34,
  transmissionStyle: 37,
  trim: 38,
  curtainAirbags: 55,
  seatCushionAirbags: 56,
  batteryKwh: 59,
  transmissionSpeeds: 63,
  engineConfiguration: 64,
  frontAirbags: 65,
  secondaryFuel: 66,
  kneeAirbags: 69,
  horsepower: 71,
  evDriveUnit: 72,
  plantCountry: 75,
  plantState: 77,
  adaptiveCruiseControl: 81,
  antilockBrakes: 86,
  crashImminentBraking: 87,
  blindSpotWarning: 88,
  stabilityControl: 99,
  tractionControl: 100,
  forwardCollisionWarning: 101,
  laneDepartureWarning: 102,
  laneKeepingAssistance: 103,
  backupCamera: 104,
  parkingAssist: 105,
  sideAirbags: 107,
  electrificationLevel: 126,
  turbo: 135,
  basePrice: 136,
  tirePressureMonitoring: 168,
  dynamicBrakeSupport: 170,
  pedestrianBraking: 171,
  crashNotification: 174,
  daytimeRunningLights: 177,
  automaticHighBeams: 179,
  rearCrossTrafficAlert: 183,
  rearAutomaticBraking: 192,
  blindSpotIntervention: 193,
  laneCenteringAssistance: 194,
} as const;

export type ElementName = keyof typeof ELEMENT;

/** Decoded text by element id. */
export type ElementValues = ReadonlyMap<number, string | null>;

/** Returns null if the element is absent, blank or not applicable. */
export function getText(values: ElementValues, name: ElementName): string | null {
  const text = values.get(ELEMENT[name])?.trim();
  return text && text !== 'Not Applicable' ? text : null;
}

/** Returns null unless the element is a positive number: vPIC also writes 0 for unknown. */
export function getNumber(values: ElementValues, name: ElementName): number | null {
  const value = Number(getText(values, name));
  return value > 0 ? value : null;
}
