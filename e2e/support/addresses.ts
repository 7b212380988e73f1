import { readPort } from '../../scripts/readPort';

// The defaults differ from those of `npm run dev`, so a test run leaves its data untouched.
export const API_PORT = readPort('API_PORT', 4001);
export const METRO_PORT = readPort('METRO_PORT', 8091);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${METRO_PORT}`;
