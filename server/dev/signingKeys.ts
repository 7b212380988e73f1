import { generateKeyPair } from 'jose';

/** Generated once per process, because an RSA key takes longer to generate than a test to run. */
export const DEFAULT_SIGNING_KEYS = await generateKeyPair('RS256');
