import type { Vehicle } from '../vehicleSchema.ts';
import { type ElementName, type ElementValues, getText } from '../vpic/elements.ts';

type SafetyFeature = Vehicle['safetyFeatures'][number];

const FEATURES: [element: ElementName, name: string, category: SafetyFeature['category']][] = [
  ['crashImminentBraking', 'Automatic emergency braking', 'driverAssistance'],
  ['pedestrianBraking', 'Pedestrian emergency braking', 'driverAssistance'],
  ['forwardCollisionWarning', 'Forward collision warning', 'driverAssistance'],
  ['adaptiveCruiseControl', 'Adaptive cruise control', 'driverAssistance'],
  ['blindSpotWarning', 'Blind spot warning', 'driverAssistance'],
  ['blindSpotIntervention', 'Blind spot intervention', 'driverAssistance'],
  ['laneDepartureWarning', 'Lane departure warning', 'driverAssistance'],
  ['laneKeepingAssistance', 'Lane keeping assist', 'driverAssistance'],
  ['laneCenteringAssistance', 'Lane centering', 'driverAssistance'],
  ['backupCamera', 'Backup camera', 'driverAssistance'],
  ['rearCrossTrafficAlert', 'Rear cross-traffic alert', 'driverAssistance'],
  ['rearAutomaticBraking', 'Rear automatic braking', 'driverAssistance'],
  ['parkingAssist', 'Parking assist', 'driverAssistance'],
  ['automaticHighBeams', 'Automatic high beams', 'driverAssistance'],
  ['crashNotification', 'Automatic crash notification', 'driverAssistance'],
  ['frontAirbags', 'Front airbags', 'airbags'],
  ['sideAirbags', 'Side airbags', 'airbags'],
  ['curtainAirbags', 'Curtain airbags', 'airbags'],
  ['kneeAirbags', 'Knee airbags', 'airbags'],
  ['seatCushionAirbags', 'Seat cushion airbags', 'airbags'],
  ['antilockBrakes', 'Anti-lock brakes', 'control'],
  ['stabilityControl', 'Stability control', 'control'],
  ['tractionControl', 'Traction control', 'control'],
  ['dynamicBrakeSupport', 'Brake assist', 'control'],
  ['tirePressureMonitoring', 'Tire pressure monitoring', 'control'],
  ['daytimeRunningLights', 'Daytime running lights', 'control'],
];

/** "Knee airbags" with the `value` "Driver Seat Only" becomes "Driver knee airbag". */
function formatFeatureName(name: string, value: string): string {
  const [, seat] = /^(\w+) Seat Only$/i.exec(value) ?? [];
  return seat ? `${seat} ${name.toLowerCase().replace(/s$/, '')}` : name;
}

/** Lists the features that vPIC reports. An airbag location or a sensor type counts as standard. */
export function listSafetyFeatures(values: ElementValues): SafetyFeature[] {
  const features: SafetyFeature[] = [];
  for (const [element, name, category] of FEATURES) {
    const value = getText(values, element);
    if (value !== null && value !== 'Not Available') {
      const availability = value === 'Optional' ? 'optional' : 'standard';
      features.push({ name: formatFeatureName(name, value), category, availability });
    }
  }
  return features;
}
