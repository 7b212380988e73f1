import { existsSync } from 'node:fs';
import path from 'node:path';

import concurrently from 'concurrently';

import { readPort } from './readPort';

const LOOPBACK_HOST = '127.0.0.1';

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

// Not HOST: some shells export that as the machine's name, which would expose the servers.
const host = process.env.DEV_HOST || LOOPBACK_HOST;
const apiPort = readPort('API_PORT', 4000);
const metroPort = readPort('METRO_PORT', 8081);
const dataDirectory = path.resolve(process.env.DATA_DIRECTORY || 'server/.data');
const apiUrl = `http://${host}:${apiPort}`;
const metroUrl = `http://${host}:${metroPort}`;

console.log(`
Lotlight
  Browser preview  ${metroUrl}
  Metro            ${metroUrl} (npm run ios, npm run android)
  API              ${apiUrl}
  Data directory   ${dataDirectory}
`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: 'npm run --silent dev',
      cwd: 'server',
      env: { HOST: host, PORT: apiPort, DATA_DIRECTORY: dataDirectory },
    },
    {
      name: 'metro',
      command: `expo start --host ${host === LOOPBACK_HOST ? 'localhost' : 'lan'} --port ${metroPort}`,
      // Development bundles receive this value when they are served, so Metro's cache never holds it.
      env: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['green', 'blue'] },
);

// concurrently has already logged which command failed.
result.catch(() => {
  process.exitCode = 1;
});
