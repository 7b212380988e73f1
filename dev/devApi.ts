import axios from 'axios';

/** `npm run dev` sets it. */
export const DEV_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:4000';

/** The dev server's routes, which a production server does not have. */
export const devApi = axios.create({ baseURL: `${DEV_API_URL}/dev` });

export interface DevStatus {
  sampleVehicles: { vin: string; name: string }[];
  sources: { name: string; label: string; isSample: boolean; rowCount: number }[];
  sectionNames: string[];
  latestEmail: { to: string; link: string | null; code: string | null } | null;
}
