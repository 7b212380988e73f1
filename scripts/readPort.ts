const MAX_PORT = 65535;

/** Returns the port in the environment variable `name`, or `defaultPort` when it is unset. */
export function readPort(name: string, defaultPort: number): number {
  const value = process.env[name];
  if (!value) return defaultPort;

  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`${name} must be an integer from 1 to ${MAX_PORT}, got "${value}"`);
  }
  return port;
}
