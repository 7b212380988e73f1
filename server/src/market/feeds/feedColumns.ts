/**
 * The header names of each field, normalized and in order of precedence. A dealer's cost, invoice,
 * wholesale and book values are confidential, so no field reads them.
 */
const HEADER_NAMES = {
  vin: 'vin vehiclevin vinnumber vinno vehicleidentificationnumber',
  price:
    'internetprice specialprice saleprice sellingprice askingprice price listprice retail retailprice asking',
  mileage: 'miles mileage odometer mileagevalue odometerreading odo',
  kilometers: 'kilometers km mileagekm odometerkm',
  mileageUnit: 'mileageunit',
  condition: 'newused neworused inventorytype stateofvehicle stocktype type condition',
  isNew: 'isnew',
  availability: 'availability status',
  paintName: 'exteriorcolor exteriorcolour extcolor colour color exterior extcolorgeneric',
  paintCode: 'extcolorcode exteriorcolorcode paintcode',
  paintHex: 'extcolorhexcode',
  photoUrls:
    'imagelist photourllist photos photourls photourl photo pictureurls imageurl imageurls images imagelink additionalimagelink',
  url: 'link url vdpurl vdp vehicledetaillink listingurl vdpvinurl',
  historyReportUrl: 'vehiclehistoryreportlink historyreporturl carfaxurl carfaxlink autocheckurl',
  inStockDate:
    'dateinstock inventorydate datefirstonlot inventorysince onlotsince datelisted purchasedate',
  inServiceDate: 'inservicedate originalinservicedate dateinservice warrantystartdate',
  dealerName: 'dealername dealershipname dealer dealership',
  address: 'dealershipaddress dealeraddress address',
  city: 'dealercity city addresscity',
  state: 'dealerstate dealerregion state addressregion',
  zip: 'dealerzip dealerzipcode dealerpostalcode zip zipcode postalcode dealershipzip addresspostalcode',
  latitude: 'dealerlatitude latitude lat',
  longitude: 'dealerlongitude longitude lng lon',
  coordinates: 'dealerlatitudeandlongitude',
};

export type FeedField = keyof typeof HEADER_NAMES;

/** The column indexes of each field, in order of precedence. */
export type FeedColumns = ReadonlyMap<string, number[]>;

export interface FeedRow {
  /** Returns the trimmed, non-blank values of the field's columns, in order of precedence. */
  getValues(field: FeedField): string[];
  getValue(field: FeedField): string | undefined;
}

const BLANK_PATTERN = /^(|[-–—?]+|#?n\/?a|nan|null|none|unknown|unspecified|\\N)$/i;

/** Also drops the index of Meta's `image[3].url` and the unit of `Price (USD)`. */
function normalizeHeaderName(name: string): string {
  return name.toLowerCase().replace(/\[\d+\]|\((usd|mi|miles)\)|[^a-z0-9]/g, '');
}

/** Returns null unless `cells` names a column for each of `requiredFields`. */
export function parseHeader(cells: string[], requiredFields: FeedField[]): FeedColumns | null {
  const names = cells.map(normalizeHeaderName);
  const findIndexes = (expectedName: string): number[] =>
    names.flatMap((name, index) => (name === expectedName ? index : []));
  const columns = new Map(
    Object.entries(HEADER_NAMES).map(([field, expectedNames]) => [
      field,
      expectedNames.split(' ').flatMap(findIndexes),
    ]),
  );
  return requiredFields.every(field => columns.get(field)?.length) ? columns : null;
}

export function createFeedRow(columns: FeedColumns, cells: string[]): FeedRow {
  function getValues(field: FeedField): string[] {
    return (columns.get(field) ?? [])
      .map(index => cells[index]?.trim() ?? '')
      .filter(value => !BLANK_PATTERN.test(value));
  }
  return { getValues, getValue: field => getValues(field)[0] };
}
