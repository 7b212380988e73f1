import { expect, test } from 'vitest';
import { findNewestVpicFile } from '../../src/sync/findNewestVpicFile.ts';
import { startFileServer } from '../support/startFileServer.ts';

test('returns the latest plain dump, whatever the order on the page', async () => {
  const links = ['2026_11.plain', '2027_01.plain', '2027_02.bak', '2026_12.plain'].map(
    suffix => `<a href="/downloads/vPICList_lite_${suffix}.zip">Download</a>`,
  );
  const server = await startFileServer({ '/downloads/': links.join('') });

  expect(await findNewestVpicFile(`${server.url}/downloads/`, {})).toEqual({
    fileName: 'vPICList_lite_2027_01.plain.zip',
    url: `${server.url}/downloads/vPICList_lite_2027_01.plain.zip`,
  });
});

test('rejects a page that names no dump', async () => {
  const server = await startFileServer({ '/downloads/': '<p>Down for maintenance</p>' });

  await expect(findNewestVpicFile(`${server.url}/downloads/`, {})).rejects.toThrow('names no vPIC');
});
