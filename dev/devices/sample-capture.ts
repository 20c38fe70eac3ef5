import {v4 as createUuid} from 'uuid';

/** Occurs in every sample capture, so tests can search storage and logs for biometric data. */
export const SAMPLE_BIOMETRIC_MARKER = 'SampleBiometricBlock';

/** The `DeviceInfo` element of the stand-in scanner. */
export const SAMPLE_DEVICE_INFO =
  '<DeviceInfo dpId="SAMPLE.VENDOR" rdsId="SAMPLE.AND.001" rdsVer="1.0.4" mi="SAMPLE110" mc="c2FtcGxlLWNlcnRpZmljYXRl" dc="6f1c2d9e-41b7-4c58-9a30-7e5d8b2f0c14"><additional_info><Param name="srno" value="7204518"/></additional_info></DeviceInfo>';

function createRandomBlock(): string {
  return createUuid().replaceAll('-', '');
}

/** Creates the `PidData` XML of a successful capture. Every result is unique. */
export function createSampleCapture(quality = 78): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<PidData>
  <Resp errCode="0" errInfo="Capture Success" fCount="1" fType="2" nmPoints="36" qScore="${quality}"/>
  ${SAMPLE_DEVICE_INFO}
  <Skey ci="20280813">${createRandomBlock()}</Skey>
  <Hmac>${createRandomBlock()}</Hmac>
  <Data type="X">${SAMPLE_BIOMETRIC_MARKER}${createRandomBlock()}</Data>
</PidData>`;
}

/** Creates the `PidData` XML of a failed capture. */
export function createFailedCapture(code: string, message: string): string {
  return `<PidData><Resp errCode="${code}" errInfo="${message}"/></PidData>`;
}

/** Creates the `RD_SERVICE_INFO` XML. */
export function createServiceInfo(
  status: 'READY' | 'NOTREADY' | 'USED',
): string {
  return `<RDService status="${status}" info="Sample RD Service">
  <Interface id="CAPTURE" path="in.gov.uidai.rdservice.fp.CAPTURE"/>
  <Interface id="DEVICEINFO" path="in.gov.uidai.rdservice.fp.INFO"/>
</RDService>`;
}
