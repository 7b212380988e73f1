/** Returns the current time. It is a dependency so that tests can advance it. */
export type Clock = () => Date;

export function getSystemTime(): Date {
  return new Date();
}
