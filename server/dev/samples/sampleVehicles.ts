export interface SampleVehicle {
  vin: string;
  name: string;
}

/** Real VIN descriptors with valid check digits. The serial numbers identify no particular car. */
export const SAMPLE_VINS = {
  accord: '1HGCV1F39KA012345',
  camry: '4T1G11AK3MU412876',
  rav4: '2T3P1RFV0MW148203',
  grandCherokee: '1C4RJFBG3JC274519',
  outback: '4S4BTANC0L3156742',
  v60: 'YV1102EK3L2351742',
  f150: '1FTEW1EP0LFA48213',
  prius: 'JTDKARFU1K3082164',
  rav4Prime: 'JTMAB3FV7ND071358',
  model3: '5YJ3E1EB2MF903417',
  telluride: '5XYP5DGC3SG604128',
  accord2003: '1HGCM82633A004352',
} as const;

export const SAMPLE_VEHICLES: readonly SampleVehicle[] = [
  { vin: SAMPLE_VINS.accord, name: '2019 Honda Accord Sport' },
  { vin: SAMPLE_VINS.camry, name: '2021 Toyota Camry SE' },
  { vin: SAMPLE_VINS.rav4, name: '2021 Toyota RAV4 XLE' },
  { vin: SAMPLE_VINS.grandCherokee, name: '2018 Jeep Grand Cherokee Limited' },
  { vin: SAMPLE_VINS.outback, name: '2020 Subaru Outback Limited' },
  { vin: SAMPLE_VINS.v60, name: '2020 Volvo V60 Momentum' },
  { vin: SAMPLE_VINS.f150, name: '2020 Ford F-150' },
  { vin: SAMPLE_VINS.prius, name: '2019 Toyota Prius' },
  { vin: SAMPLE_VINS.rav4Prime, name: '2022 Toyota RAV4 Prime SE' },
  { vin: SAMPLE_VINS.model3, name: '2021 Tesla Model 3' },
  { vin: SAMPLE_VINS.telluride, name: '2025 Kia Telluride SX' },
  { vin: SAMPLE_VINS.accord2003, name: '2003 Honda Accord EX V6' },
];
