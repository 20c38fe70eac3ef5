import type {Coordinates} from '@contract';
import {MINUTE_MS, SECOND_MS} from '@contract/time';

import type {LocationResult, LocationService} from './location.types';

interface PositionOptions {
  enableHighAccuracy: boolean;
  /** Milliseconds. */
  timeout: number;
  /** Milliseconds. */
  maximumAge: number;
}

/** The permission prompt and the W3C geolocation call. */
export interface PositionProvider {
  /** Resolves with whether a position may be requested. */
  requestPermission(): Promise<boolean>;
  getCurrentPosition(
    onPosition: (position: {coords: Coordinates}) => void,
    onError: (error: {code: number}) => void,
    options: PositionOptions,
  ): void;
}

/** W3C geolocation error codes. */
export const POSITION_ERROR_CODES = {
  denied: 1,
  unavailable: 2,
  timeout: 3,
} as const;

// A shop counter does not move, so a recent cached position is acceptable.
const PRECISE_OPTIONS: PositionOptions = {
  enableHighAccuracy: true,
  timeout: 5 * SECOND_MS,
  maximumAge: 10 * MINUTE_MS,
};
const COARSE_OPTIONS: PositionOptions = {
  ...PRECISE_OPTIONS,
  enableHighAccuracy: false,
  timeout: 15 * SECOND_MS,
};

function mapPositionError(code: number): LocationResult {
  if (code === POSITION_ERROR_CODES.denied) return {status: 'denied'};
  if (code === POSITION_ERROR_CODES.timeout) return {status: 'timeout'};
  return {status: 'unavailable'};
}

function requestPosition(
  provider: PositionProvider,
  options: PositionOptions,
): Promise<LocationResult> {
  return new Promise(resolve => {
    provider.getCurrentPosition(
      ({coords: {latitude, longitude}}) =>
        resolve({status: 'found', coordinates: {latitude, longitude}}),
      error => resolve(mapPositionError(error.code)),
      options,
    );
  });
}

/** Requests a precise position, then a coarse one, because GPS times out indoors. */
export function createLocationService(
  provider: PositionProvider,
): LocationService {
  return {
    async getLocation() {
      try {
        if (!(await provider.requestPermission())) return {status: 'denied'};
        const precise = await requestPosition(provider, PRECISE_OPTIONS);
        if (precise.status === 'found') return precise;
        // Also after a refusal: the user may have allowed approximate location only.
        return await requestPosition(provider, COARSE_OPTIONS);
      } catch {
        return {status: 'unavailable'};
      }
    },
  };
}
