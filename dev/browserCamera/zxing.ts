import { prepareZXingModule } from 'zxing-wasm/full';

// Metro serves the binary from node_modules. Without this override the library fetches it from a
// CDN, so other modules import the library through this one.
prepareZXingModule({
  overrides: { locateFile: (): string => require('zxing-wasm/full/zxing_full.wasm') },
});

export { readBarcodes, writeBarcode } from 'zxing-wasm/full';
