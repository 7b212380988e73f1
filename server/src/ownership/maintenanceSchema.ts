import { z } from 'zod';

const maintenanceServiceSchema = z
  .object({
    task: z.string(),
    intervalMiles: z.int(),
    intervalMonths: z.int().nullable().describe('Applies when it elapses before `intervalMiles`.'),
    estCost: z.int().describe('Dollars.'),
    isMajor: z.boolean(),
  })
  .meta({ id: 'MaintenanceService' });

export const maintenanceSchema = z
  .object({
    services: z.array(maintenanceServiceSchema).describe('Most expensive first.'),
    repairRates: z
      .array(z.object({ fromMileage: z.int(), dollarsPerMile: z.number() }))
      .describe('The allowance for unscheduled repairs, by ascending odometer reading.'),
  })
  .meta({ id: 'Maintenance' });

export type Maintenance = z.infer<typeof maintenanceSchema>;
export type MaintenanceService = z.infer<typeof maintenanceServiceSchema>;
