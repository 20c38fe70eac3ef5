import type {Coordinates} from '@contract';

export type LocationResult =
  | {status: 'found'; coordinates: Coordinates}
  | {status: 'denied' | 'unavailable' | 'timeout'};

export interface LocationService {
  /** Requests permission if needed, then a position. Never rejects. */
  getLocation(): Promise<LocationResult>;
}
