import { vpicSource } from '../decoder/import/vpicSource.ts';
import type { FileSource } from './fileSource.ts';

/** Every source that the `import` command recognizes, in import order. */
export const FILE_SOURCES: readonly FileSource[] = [vpicSource];
