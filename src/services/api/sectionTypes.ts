import type { ApiPath, ResponseBody } from './requestTypes';

type ExtractSectionName<Path> = Path extends `/report/{vin}/${infer Name}` ? Name : never;

export type SectionName = ExtractSectionName<ApiPath<'get'>>;

export type Section<Data> =
  | { status: 'available'; source: string; asOf: string; data: Data }
  | { status: 'unavailable'; reason: string };

type ExtractData<Body> = Body extends { data: infer Data } ? Data : never;

/** The `data` of each section, by section name. */
export type SectionData = {
  [Name in SectionName]: ExtractData<ResponseBody<'get', `/report/{vin}/${Name}`>>;
};
