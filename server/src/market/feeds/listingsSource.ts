import type { SourceDescriptor } from '../../imports/sourceRegistry.ts';

/** All feeds share one row of the source registry, so real listings replace the samples. */
export const LISTINGS_SOURCE: SourceDescriptor = {
  key: 'listings',
  label: 'Dealer listings',
  isSample: false,
};
