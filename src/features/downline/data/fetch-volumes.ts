import {callFunction} from '@api/call';
import {type CallResult, MAX_VOLUME_USER_COUNT} from '@contract';

/** Rows that mount together request their volumes within this time. */
const BATCH_WINDOW_MS = 50;

interface Batch {
  userIds: string[];
  volumes: Promise<CallResult<'getDownlineVolumes'>>;
}

let openBatch: Batch | null = null;

async function sendAfterWindow(userIds: string[]): Batch['volumes'] {
  await new Promise<void>(resolve => setTimeout(resolve, BATCH_WINDOW_MS));
  if (openBatch?.userIds === userIds) openBatch = null;
  return callFunction('getDownlineVolumes', {user_ids: userIds});
}

/** Adds `userId` to the next `getDownlineVolumes` call, and returns that call's result. */
export function fetchVolumeInBatch(userId: string): Batch['volumes'] {
  if (!openBatch || openBatch.userIds.length === MAX_VOLUME_USER_COUNT) {
    const userIds: string[] = [];
    openBatch = {userIds, volumes: sendAfterWindow(userIds)};
  }
  openBatch.userIds.push(userId);
  return openBatch.volumes;
}
