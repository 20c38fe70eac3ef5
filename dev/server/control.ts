import type {TableFile} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {fetchAll} from '@server/db/collection';
import {runScheduledJobs, type ScheduleName, SCHEDULES} from '@server/jobs';

import {
  type PartnerRecord,
  partnerRecordsCollection,
  setPartnerStatus,
} from '../partners/network';
import {type SmsMessage, smsCollection} from '../partners/sms';
import {
  listPartnerSwitches,
  type PartnerSwitchState,
  setPartnerSwitch,
} from '../partners/switches';
import {runSweepsNow} from './run-sweeps-now';
import {SAMPLE_DOWNLOADS, type SampleDownloadName} from './sample-downloads';

const LIST_LENGTH = 6;

export type DevCommand =
  | {action: 'getState'}
  | {action: 'getSampleFile'; name: SampleDownloadName}
  | {action: 'runJobs'; scope: 'every_minute' | 'all'}
  | {action: 'runSweeps'}
  | {action: 'setSwitch'; name: string; value: string}
  | {
      action: 'setPartnerStatus';
      reference: string;
      status: PartnerRecord['status'];
    };

export interface DevState {
  switches: PartnerSwitchState[];
  messages: SmsMessage[];
  records: PartnerRecord[];
  /** Set for `getSampleFile`. */
  file?: TableFile;
}

/** Runs a dev panel command and returns what the panel shows. The emulator never fires schedules. */
export async function runDevCommand(
  dependencies: ServerDependencies,
  command: DevCommand,
): Promise<DevState> {
  const {db} = dependencies;
  if (command.action === 'runJobs') {
    for (const name of Object.keys(SCHEDULES) as ScheduleName[]) {
      if (command.scope === 'all' || name === 'everyMinute')
        await runScheduledJobs(dependencies, name);
    }
  } else if (command.action === 'runSweeps') {
    await runSweepsNow(dependencies);
  } else if (command.action === 'setSwitch') {
    await setPartnerSwitch(db, command.name, command.value);
  } else if (command.action === 'setPartnerStatus') {
    await setPartnerStatus(db, command.reference, command.status);
  }

  const [switches, messages, records] = await Promise.all([
    listPartnerSwitches(db),
    fetchAll(smsCollection(db).orderBy('sent_at', 'desc').limit(LIST_LENGTH)),
    fetchAll(
      partnerRecordsCollection(db)
        .orderBy('received_at', 'desc')
        .limit(LIST_LENGTH),
    ),
  ]);
  if (command.action !== 'getSampleFile') return {switches, messages, records};
  const file = await SAMPLE_DOWNLOADS[command.name](dependencies);
  return {switches, messages, records, file};
}
