import { z } from 'zod';

/** The vehicle systems into which NHTSA's overlapping component names are merged. */
export const componentKeySchema = z
  .enum([
    'airBags',
    'backupCamera',
    'body',
    'brakes',
    'driverAssistance',
    'electrical',
    'engine',
    'equipment',
    'fuelSystem',
    'hybridSystem',
    'latches',
    'lights',
    'powertrain',
    'seatBelts',
    'seats',
    'speedControl',
    'stabilityControl',
    'steering',
    'suspension',
    'tiresAndWheels',
    'visibility',
    'other',
  ])
  .meta({ id: 'ComponentKey' });

export type ComponentKey = z.infer<typeof componentKeySchema>;
