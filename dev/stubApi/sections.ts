import type { SectionData } from '../../src/services/api/sectionTypes';
import { STUB_LISTINGS } from './listings';
import { STUB_MARKET } from './market';
import { STUB_PAINT } from './paint';

/** The data of every section for `STUB_VIN`. */
export const STUB_SECTIONS: Partial<SectionData> = {
  market: STUB_MARKET,
  listings: STUB_LISTINGS,
  paint: STUB_PAINT,
};
