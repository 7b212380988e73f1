import type { SectionData } from '../../src/services/api/sectionTypes';

/** The data of every section for `STUB_VIN`. */
export const STUB_SECTIONS: Partial<SectionData> = {};
