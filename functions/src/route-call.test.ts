import {buildCallData, CALL_NAMES, getFunctionName} from '@contract';

import {routeCall} from './route-call';

it('routes the data of every call back to that call and its input', () => {
  for (const name of CALL_NAMES) {
    const input = {name: 'Sample'};
    expect(
      routeCall(getFunctionName(name), buildCallData(name, input)),
    ).toEqual({name, input});
  }
});

it.each([
  ['api', {name: 'sendTransfer'}],
  ['api', {name: 'getReceiptPdf'}],
  ['files', {name: 'getCapabilities'}],
  ['api', {name: 'api'}],
  ['api', {name: 'constructor'}],
  ['api', {name: ['getCapabilities']}],
  ['api', 'getCapabilities'],
  ['api', null],
])('%s refuses %j as unknown_call', (functionName, data) => {
  expect(() => routeCall(functionName, data)).toThrow('unknown_call');
});
