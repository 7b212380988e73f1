/** An assumption: an unsold vehicle has only delivery and test-drive miles. */
const MAX_NEW_MILEAGE = 500;

/** Without an `enteredMileage`, only a vehicle of the current model year or later counts as new. */
export function isNewVehicle(modelYear: number, enteredMileage: number | null, now: Date): boolean {
  const ageYears = now.getFullYear() - modelYear;
  return enteredMileage === null
    ? ageYears <= 0
    : ageYears <= 2 && enteredMileage <= MAX_NEW_MILEAGE;
}
