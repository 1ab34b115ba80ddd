import type {
  AlertCategory,
  AlertStatus,
  FleetPerson,
  FleetVehicle,
  ListFleetVehiclesApiArg,
} from '@/api';

export interface FeedFilter {
  status?: AlertStatus | 'open';
  category?: AlertCategory;
  vehicle?: FleetVehicle;
  driver?: FleetPerson;
}

export interface VehicleFilter {
  search?: string;
  unassigned?: boolean;
  driver?: FleetPerson;
}

/** Opens one of the console's lists with a filter. */
export interface ConsoleNavigation {
  onShowAlerts: (filter: FeedFilter) => void;
  onShowVehicles: (filter: VehicleFilter) => void;
}

export function toVehicleParams(
  fleetId: string,
  { driver, ...filter }: VehicleFilter,
): ListFleetVehiclesApiArg {
  return { ...filter, fleetId, driverId: driver?.id };
}
