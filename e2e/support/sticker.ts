import { API_LIMITS } from '../../src/services/api/generated/limits';
import type { ReportInputsPatch, Vehicle } from '../../src/services/api/generated/schema';
import type { AppDriver } from './AppDriver';
import { expect, SAMPLE_VINS } from './test';

const { ReportInputs, StickerDraft, StickerEquipment } = API_LIMITS;

/** Longer than the longest make and model in vPIC, which have 146 characters together. */
export const LONG_VEHICLE_NAMES: Partial<Vehicle> = {
  displayMake: 'Mercedes-Benz',
  displayModel: 'Sprinter 3500XD High Roof Extended Cab Chassis',
  displayTrim:
    'Premium Plus, Prestige, Technology and Driver Assistance Package with Cold Weather Group and Towing',
};

/** Returns inputs with every field at its limit. Each text repeats `pattern`. */
export function buildMaximalInputs(pattern: string): ReportInputsPatch {
  const buildText = ({ maxLength }: { maxLength: number }) => ''.padEnd(maxLength, pattern);
  return {
    askingPrice: ReportInputs.askingPrice.maximum,
    mileage: ReportInputs.mileage.maximum,
    sticker: {
      equipment: Array.from({ length: StickerDraft.equipment.maxItems }, () => ({
        name: buildText(StickerEquipment.name),
      })),
      contact: buildText(StickerDraft.contact),
      description: buildText(StickerDraft.description),
    },
  };
}

export interface StickerSetup {
  vin?: string;
  inputs?: ReportInputsPatch;
  /** Replaces fields of the decoded vehicle. */
  vehicle?: Partial<Vehicle>;
}

export async function openSticker(app: AppDriver, setup: StickerSetup = {}) {
  const { vin = SAMPLE_VINS.accord, inputs, vehicle } = setup;
  await app.signIn({ searchedVins: [vin] });
  if (inputs) await app.callApi('PATCH', `/report/${vin}/inputs`, inputs);
  if (vehicle) {
    const header = await app.callApi('GET', `/report/${vin}`);
    await app.page.route(
      ({ pathname }) => pathname === '/search' || pathname === `/report/${vin}`,
      route => route.fulfill({ json: { ...header, vehicle: { ...header.vehicle, ...vehicle } } }),
    );
  }
  await app.openReport(vin);
  await app.getButton('Open Sticker').click();
  await expect(app.getText('Letter · 1 page')).toBeVisible();
}
