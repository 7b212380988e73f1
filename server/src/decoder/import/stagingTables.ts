/** SQLite column definitions by column name. */
type StagingColumns = Record<string, string>;

const ID = 'INTEGER PRIMARY KEY';
const ATTRIBUTE_COLUMNS = {
  elementid: 'INTEGER',
  attributeid: 'TEXT',
  createdon: 'TEXT',
  updatedon: 'TEXT',
};

/** The vPIC tables and columns that decoding reads, under NHTSA's names. */
export const STAGING_TABLES: Record<string, StagingColumns> = {
  element: { id: ID, lookuptable: 'TEXT', isprivate: 'BOOLEAN', decode: 'TEXT', weight: 'INTEGER' },
  enginemodel: { id: ID, name: 'TEXT' },
  enginemodelpattern: { id: ID, enginemodelid: 'INTEGER', ...ATTRIBUTE_COLUMNS },
  make: { id: ID, name: 'TEXT' },
  make_model: { makeid: 'INTEGER', modelid: 'INTEGER' },
  manufacturer: { id: ID, name: 'TEXT' },
  model: { id: ID, name: 'TEXT' },
  pattern: { id: 'INTEGER', vinschemaid: 'INTEGER', keys: 'TEXT', ...ATTRIBUTE_COLUMNS },
  vehiclespecpattern: {
    id: ID,
    vspecschemapatternid: 'INTEGER',
    iskey: 'BOOLEAN',
    ...ATTRIBUTE_COLUMNS,
  },
  vehiclespecschema: { id: ID, makeid: 'INTEGER', vehicletypeid: 'INTEGER', tobeqced: 'BOOLEAN' },
  vehiclespecschema_model: { vehiclespecschemaid: 'INTEGER', modelid: 'INTEGER' },
  vehiclespecschema_year: { vehiclespecschemaid: 'INTEGER', year: 'INTEGER' },
  vindescriptor: { descriptor: 'TEXT', modelyear: 'INTEGER' },
  vinschema: { id: ID, tobeqced: 'BOOLEAN' },
  vspecschemapattern: { id: ID, schemaid: 'INTEGER' },
  wmi: {
    id: ID,
    wmi: 'TEXT',
    manufacturerid: 'INTEGER',
    vehicletypeid: 'INTEGER',
    trucktypeid: 'INTEGER',
    publicavailabilitydate: 'TEXT',
  },
  wmi_make: { wmiid: 'INTEGER', makeid: 'INTEGER' },
  wmi_vinschema: {
    wmiid: 'INTEGER',
    vinschemaid: 'INTEGER',
    yearfrom: 'INTEGER',
    yearto: 'INTEGER',
  },
};

/** No VIN decodes if one of these tables is empty. */
export const REQUIRED_TABLES = [
  'element',
  'make',
  'make_model',
  'model',
  'pattern',
  'vinschema',
  'wmi',
  'wmi_vinschema',
];
