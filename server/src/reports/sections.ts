import { marketSection } from '../market/marketSection.ts';
import type { Section } from './defineSection.ts';

/** Every report section. Each gets a route, an OpenAPI path and a name in `print-report`. */
export const SECTIONS: readonly Section[] = [marketSection];
