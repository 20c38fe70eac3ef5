import {formatRupees} from '@contract';

import {PICTURE_EVENT_PREFIX, useDeviceEvents} from '../../devices/events';
import {useUtterances} from '../../devices/stand-in-speech';
import {setSwitch, useDeviceSwitches} from '../../devices/switches';
import type {Ports} from '../../environment';
import type {PartnerRecord} from '../../partners/network';
import {LoginList} from './LoginList';
import {SampleFiles} from './SampleFiles';
import {SwitchSelect} from './SwitchSelect';
import {useDevState} from './useDevState';

const PARTNER_STATUSES: PartnerRecord['status'][] = [
  'pending',
  'success',
  'failed',
  'reversed',
  'refund_pending',
];

/** Controls the stand-in partners and devices, beside the app. */
export function DevPanel({ports}: {ports: Ports}) {
  const {switches, messages, records, isReachable, sendCommand} =
    useDevState(ports);
  const deviceSwitches = useDeviceSwitches();
  const lastDeviceEvent = useDeviceEvents(state => state.events.at(-1));
  const {utterances} = useUtterances();

  return (
    <>
      {!isReachable && <h2>The Functions emulator is not answering.</h2>}
      <h2>Sample logins</h2>
      <LoginList />

      <h2>SMS inbox</h2>
      <ul>
        {messages.length === 0 && <li>No messages</li>}
        {messages.map(({mobile, purpose, code, text}) => (
          <li key={`${mobile}/${purpose}`}>
            {mobile} · {purpose} <b>{code}</b> {text}
          </li>
        ))}
      </ul>

      <h2>Partners</h2>
      {switches.map(state => (
        <SwitchSelect
          key={state.name}
          {...state}
          onChange={value =>
            sendCommand({action: 'setSwitch', name: state.name, value})
          }
        />
      ))}

      <h2>What the partners answer when asked again</h2>
      {records.map(({reference, amount_paise, status}) => (
        <SwitchSelect
          key={reference}
          name={`${reference} ${formatRupees(amount_paise)}`}
          options={PARTNER_STATUSES}
          value={status}
          onChange={value =>
            sendCommand({
              action: 'setPartnerStatus',
              reference,
              status: value as PartnerRecord['status'],
            })
          }
        />
      ))}
      <button onClick={() => sendCommand({action: 'runJobs', scope: 'all'})}>
        Run scheduled jobs
      </button>
      <button onClick={() => sendCommand({action: 'runSweeps'})}>
        Run today’s evening sweeps
      </button>

      <h2>Sample files to upload</h2>
      <SampleFiles ports={ports} />

      <h2>Devices and permissions</h2>
      {Object.entries(deviceSwitches).map(([name, state]) => (
        <SwitchSelect
          key={name}
          name={name}
          {...state}
          onChange={value => setSwitch(name, value)}
        />
      ))}
      <pre data-testid="device-event">
        {lastDeviceEvent?.startsWith(PICTURE_EVENT_PREFIX) ? (
          <img alt="Printed slip" width={256} src={lastDeviceEvent} />
        ) : (
          lastDeviceEvent
        )}
      </pre>

      <h2>Spoken aloud</h2>
      <ul>
        {utterances.length === 0 && <li>Silence</li>}
        {utterances.map((utterance, index) => (
          <li key={index} data-testid="utterance">
            {utterance}
          </li>
        ))}
      </ul>
    </>
  );
}
