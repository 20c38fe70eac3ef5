import {type AepsEvidence, type Coordinates, DAY_MS, istDay} from '@contract';
import {getRiskAlertRef, raiseRiskAlert} from '@server/access/risk-alerts';
import type {Commit} from '@server/db/commit';
import {agentLocationsCollection} from '@server/db/risk.collections';

const MAX_USUAL_DISTANCE_KM = 50;
const MIN_SAMPLE_COUNT = 3;
const MAX_SAMPLE_COUNT = 200;
const SAMPLE_LIFETIME_MS = 180 * DAY_MS;
const KM_PER_DEGREE = 111.2;

function computeMedian(values: number[]): number {
  const sorted = [...values].sort((left, right) => left - right);
  return sorted[Math.floor(sorted.length / 2)] ?? 0;
}

/** The distance from the median of `samples`. The equirectangular approximation is within 1% across India. */
function computeDistanceKm(
  location: Coordinates,
  samples: Coordinates[],
): number {
  const latitude = computeMedian(samples.map(sample => sample.latitude));
  const longitude = computeMedian(samples.map(sample => sample.longitude));
  const meanLatitudeRadians =
    ((latitude + location.latitude) / 2) * (Math.PI / 180);
  const northDegrees = location.latitude - latitude;
  const eastDegrees =
    (location.longitude - longitude) * Math.cos(meanLatitudeRadians);
  return Math.round(Math.hypot(northDegrees, eastDegrees) * KM_PER_DEGREE);
}

/** Adds the location of `evidence` to its agent's samples, and raises one alert a day if it is far from them. */
export async function checkLocation(
  commit: Commit,
  evidence: AepsEvidence,
): Promise<void> {
  const {id, user_id, location, consented_at} = evidence;
  const ref = agentLocationsCollection(commit.db).doc(user_id);
  const samples = (await commit.get(ref))?.locations ?? [];
  commit.set(ref, {
    locations: [...samples, location].slice(-MAX_SAMPLE_COUNT),
    delete_at: new Date(commit.now + SAMPLE_LIFETIME_MS),
  });
  if (samples.length < MIN_SAMPLE_COUNT) return;

  const distanceKm = computeDistanceKm(location, samples);
  if (distanceKm <= MAX_USUAL_DISTANCE_KM) return;
  const subject = `${user_id}_${istDay(consented_at)}`;
  if (await commit.get(getRiskAlertRef(commit.db, 'unusual_location', subject)))
    return;
  await raiseRiskAlert(commit, {
    kind: 'unusual_location',
    subject,
    user_ids: [user_id],
    transaction_ids: [id],
    facts: {distance_km: distanceKm},
  });
}
