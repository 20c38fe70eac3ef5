import {
  createFailedCapture,
  createSampleCapture,
  createServiceInfo,
} from '@dev/devices/sample-capture';

import {captureBiometric, checkScanner} from './scanner';

const INFO = 'in.gov.uidai.rdservice.fp.INFO';
const CAPTURE = 'in.gov.uidai.rdservice.fp.CAPTURE';

const createInfo = status => ({RD_SERVICE_INFO: createServiceInfo(status)});

/** `services` maps a package name to its `{info, capture}` result extras, or errors. */
function createModule(services) {
  return {
    listServices: async () =>
      Object.keys(services).map(name => ({
        packageName: name,
        label: `${name} RD`,
      })),
    startForResult: jest.fn(async (action, packageName) => {
      const result =
        services[packageName][action === INFO ? 'info' : 'capture'];
      if (result instanceof Error) throw result;
      return result;
    }),
  };
}

const captureWithExtras = capture =>
  captureBiometric(createModule({mantra: {capture}}));

describe.each([
  ['checkScanner', checkScanner],
  ['captureBiometric', captureBiometric],
])('%s without a usable service', (_name, run) => {
  it('reports needs_android without a module', async () => {
    expect(await run(null)).toEqual({
      ok: false,
      problem: 'needs_android',
      code: null,
    });
  });

  it('reports service_missing when no vendor app is installed', async () => {
    expect(await run(createModule({}))).toMatchObject({
      problem: 'service_missing',
    });
  });

  it('reports device_error when the module rejects', async () => {
    const module = {
      listServices: () => Promise.reject(new Error('no activity')),
    };
    expect(await run(module)).toMatchObject({problem: 'device_error'});
  });
});

describe('checkScanner', () => {
  it.each([
    ['not_ready', createInfo('NOTREADY')],
    ['in_use', createInfo('USED')],
    ['not_connected', {DNC: 'Device not connected'}],
    ['not_registered', {DNR: 'Device not registered'}],
    ['device_error', {RD_SERVICE_INFO: '<RDService'}],
    ['cancelled', null],
  ])('reports %s', async (problem, info) => {
    expect(await checkScanner(createModule({mantra: {info}}))).toMatchObject({
      ok: false,
      problem,
    });
  });

  it('skips a service that fails to start', async () => {
    const module = createModule({
      idemia: {info: new Error('disabled')},
      mantra: {info: createInfo('READY')},
    });
    expect(await checkScanner(module)).toEqual({
      ok: true,
      label: 'mantra RD',
      packageName: 'mantra',
    });
  });

  it('prefers the problem of the service whose scanner is attached', async () => {
    const module = createModule({
      mantra: {info: createInfo('NOTREADY')},
      idemia: {info: {DNR: ''}},
    });
    expect(await checkScanner(module)).toMatchObject({
      problem: 'not_registered',
    });
  });
});

describe('captureBiometric', () => {
  it('returns the XML unchanged', async () => {
    const pidXml = `\n${createSampleCapture(80)} `;
    expect(await captureWithExtras({PID_DATA: pidXml})).toEqual({
      ok: true,
      packageName: 'mantra',
      pidXml,
      quality: 80,
      isWeak: false,
    });
  });

  it('sends only CAPTURE when one service is installed', async () => {
    const module = createModule({mantra: {capture: null}});
    await captureBiometric(module);
    const expectedOptions =
      '<PidOptions ver="1.0"><Opts fCount="1" fType="2" format="0" pidVer="2.0" timeout="20000" posh="UNKNOWN" env="P"/></PidOptions>';
    expect(module.startForResult.mock.calls).toEqual([
      [CAPTURE, 'mantra', {PID_OPTIONS: expectedOptions}],
    ]);
  });

  it('uses the ready service when several are installed', async () => {
    const module = createModule({
      idemia: {info: {DNC: ''}, capture: {DNC: ''}},
      mantra: {
        info: createInfo('READY'),
        capture: {PID_DATA: createSampleCapture()},
      },
    });
    expect(await captureBiometric(module)).toMatchObject({ok: true});
  });

  it('passes the OTP in the options', async () => {
    const module = createModule({mantra: {capture: null}});
    await captureBiometric(module, {otp: '042817'});
    expect(module.startForResult).toHaveBeenCalledWith(CAPTURE, 'mantra', {
      PID_OPTIONS: expect.stringContaining(' otp="042817"/>'),
    });
  });

  it('does not send an OTP that contains markup', async () => {
    const module = createModule({mantra: {capture: null}});
    await captureBiometric(module, {otp: '1" env="S'});
    expect(module.startForResult).not.toHaveBeenCalled();
  });

  it.each([
    [24, {ok: false, problem: 'poor_quality'}],
    [25, {ok: true, isWeak: true}],
    [44, {ok: true, isWeak: true}],
    [45, {ok: true, isWeak: false}],
    ['', {ok: true, isWeak: false, quality: null}],
  ])('classifies qScore=%j as %j', async (quality, expected) => {
    expect(
      await captureWithExtras({PID_DATA: createSampleCapture(quality)}),
    ).toMatchObject(expected);
  });

  it.each([
    ['700', 'no_finger'],
    ['710', 'in_use'],
    ['720', 'not_ready'],
    ['730', 'capture_failed'],
    ['740', 'needs_reset'],
    ['750', 'unsupported'],
    ['999', 'device_error'],
    ['E-17', 'device_error'],
  ])('maps errCode %s to %s', async (code, problem) => {
    expect(
      await captureWithExtras({PID_DATA: createFailedCapture(code, '')}),
    ).toEqual({ok: false, problem, code});
  });

  it.each([
    [{DNC: 'Device not connected'}, 'not_connected'],
    [{DNR: 'Device not registered'}, 'not_registered'],
    [{PID_DATA: 'not XML'}, 'device_error'],
    [null, 'cancelled'],
  ])('maps result %j to %s', async (extras, problem) => {
    expect(await captureWithExtras(extras)).toMatchObject({ok: false, problem});
  });
});

describe('with several vendor apps and a last working one', () => {
  const goodCapture = {PID_DATA: createSampleCapture()};

  async function listOpenedApps(lastAppCapture) {
    const module = createModule({
      mantra: {info: createInfo('READY'), capture: goodCapture},
      morpho: {capture: lastAppCapture},
    });
    await captureBiometric(module, {lastPackageName: 'morpho'});
    return module.startForResult.mock.calls.map(([action, name]) => [
      action,
      name,
    ]);
  }

  it("reports the attached scanner's problem, not the unplugged one's", async () => {
    const module = createModule({
      mantra: {info: {DNR: ''}},
      morpho: {capture: {DNC: ''}},
    });
    expect(await captureBiometric(module, {lastPackageName: 'morpho'})).toEqual(
      await captureBiometric(createModule({mantra: {capture: {DNR: ''}}})),
    );
  });

  it('opens only that one', async () => {
    expect(await listOpenedApps(goodCapture)).toEqual([[CAPTURE, 'morpho']]);
  });

  it('opens no other after a missed finger', async () => {
    expect(
      await listOpenedApps({PID_DATA: createFailedCapture('700', '')}),
    ).toEqual([[CAPTURE, 'morpho']]);
  });

  it('uses another when its scanner is unplugged', async () => {
    expect(await listOpenedApps({DNC: ''})).toEqual([
      [CAPTURE, 'morpho'],
      [INFO, 'mantra'],
      [CAPTURE, 'mantra'],
    ]);
  });
});

describe('an iris capture', () => {
  const captureIris = module => captureBiometric(module, {biometric: 'iris'});

  it('asks the iris service for one iris and no finger', async () => {
    const module = createModule({
      mantra: {capture: {PID_DATA: createSampleCapture()}},
    });
    await captureIris(module);
    expect(module.startForResult).toHaveBeenCalledWith(
      'in.gov.uidai.rdservice.iris.CAPTURE',
      'mantra',
      {
        PID_OPTIONS: expect.stringContaining('fCount="0" iCount="1"'),
      },
    );
  });

  it('reports a timeout as no_eye', async () => {
    const capture = {PID_DATA: createFailedCapture('700', 'Timeout')};
    expect(await captureIris(createModule({mantra: {capture}}))).toMatchObject({
      problem: 'no_eye',
    });
  });
});
