import {z} from 'zod';

import {parseScannerXml} from '@contract';

/** Intent actions of a UIDAI registered device (RD) service. */
export const RD_ACTIONS = {
  info: 'in.gov.uidai.rdservice.fp.INFO',
  capture: 'in.gov.uidai.rdservice.fp.CAPTURE',
} as const;

const CAPTURE_ATTRIBUTES =
  'fCount="1" fType="2" format="0" pidVer="2.0" timeout="20000" posh="UNKNOWN" env="P"';

/** Builds the `PID_OPTIONS` extra. The service encrypts `otp` into the capture. */
export function buildPidOptions(otp?: string): string {
  if (otp && !/^\d+$/.test(otp)) {
    throw new Error('otp must contain only digits');
  }
  const otpAttribute = otp ? ` otp="${otp}"` : '';
  return `<PidOptions ver="1.0"><Opts ${CAPTURE_ATTRIBUTES}${otpAttribute}/></PidOptions>`;
}

const serviceInfoSchema = z.object({
  RDService: z.object({status: z.string().trim().toUpperCase()}),
});

/** Reads `READY`, `NOTREADY` or `USED` from `RD_SERVICE_INFO`; `null` if malformed. */
export function readServiceStatus(xml: string): string | null {
  const info = serviceInfoSchema.safeParse(parseScannerXml(xml));
  return info.data?.RDService.status ?? null;
}
