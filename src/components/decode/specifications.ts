import Armchair from 'lucide-react-native/icons/armchair';
import Award from 'lucide-react-native/icons/award';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Calendar from 'lucide-react-native/icons/calendar';
import CarFront from 'lucide-react-native/icons/car-front';
import Cylinder from 'lucide-react-native/icons/cylinder';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Fuel from 'lucide-react-native/icons/fuel';
import Tag from 'lucide-react-native/icons/tag';
import type { Vehicle } from '../../services/api/generated/schema';
import { formatDollars, formatOptional } from '../../utils/format';
import { POWERTRAIN_NAMES } from '../../utils/vehicleNames';
import type { Specification } from './SpecificationGrid';

export function listVehicleSpecifications(vehicle: Vehicle): Specification[] {
  return [
    { icon: Calendar, label: 'Year', value: vehicle.year },
    { icon: Award, label: 'Trim', value: vehicle.displayTrim },
    { icon: CarFront, label: 'Body style', value: vehicle.bodyStyle },
    { icon: DoorOpen, label: 'Doors', value: vehicle.doorCount },
    { icon: Armchair, label: 'Seats', value: vehicle.seatCount },
    { icon: Tag, label: 'Price new', value: formatOptional(vehicle.msrp, formatDollars) },
  ];
}

/** Returns what the Engine and drivetrain card leaves out. */
export function listEngineSpecifications(vehicle: Vehicle): Specification[] {
  const powertrainName = vehicle.powertrain && POWERTRAIN_NAMES[vehicle.powertrain];
  return [
    { icon: Cylinder, label: 'Cylinders', value: vehicle.cylinderCount },
    {
      icon: Fuel,
      label: 'Fuel',
      value: vehicle.fuelType === powertrainName ? null : vehicle.fuelType,
    },
    {
      icon: BatteryCharging,
      label: 'Battery',
      value: formatOptional(vehicle.batteryKwh, kwh => `${kwh} kWh`),
    },
  ];
}
