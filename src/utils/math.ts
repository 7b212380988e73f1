export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
