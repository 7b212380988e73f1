import type { SectionData, SectionName } from '../../src/services/api/sectionTypes';
import { stubApi } from './renderApp';

/** Makes the stub API answer the section `name` with `data`. */
export function setSectionData<Name extends SectionName>(name: Name, data: SectionData[Name]) {
  const section = { status: 'available', source: 'Sample data', asOf: '2027-01-04', data };
  stubApi.setRoutes({ [`get /report/{vin}/${name}`]: () => section });
}
