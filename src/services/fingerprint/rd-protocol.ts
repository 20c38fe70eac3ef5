import {z} from 'zod';

import {type Biometric, parseScannerXml, type ScannerOptions} from '@contract';

/** Intent actions of a UIDAI registered device (RD) service. */
export const RD_ACTIONS = {
  fingerprint: {
    info: 'in.gov.uidai.rdservice.fp.INFO',
    capture: 'in.gov.uidai.rdservice.fp.CAPTURE',
  },
  iris: {
    info: 'in.gov.uidai.rdservice.iris.INFO',
    capture: 'in.gov.uidai.rdservice.iris.CAPTURE',
  },
} as const;

export interface PidOptions extends ScannerOptions {
  /** The default is a fingerprint. */
  biometric?: Biometric;
  /** The service encrypts it into the capture. */
  otp?: string;
}

/** Admits only values that are safe in an XML attribute. */
const pidOptionsSchema = z.object({
  env: z.enum(['P', 'PP', 'S']).default('P'),
  fType: z.literal([0, 1, 2]).default(2),
  wadh: z
    .string()
    .regex(/^[A-Za-z\d+/=]*$/)
    .optional(),
  otp: z
    .string()
    .regex(/^\d*$/, {error: 'otp must contain only digits'})
    .optional(),
});

/** Builds the `PID_OPTIONS` extra. */
export function buildPidOptions(options: PidOptions = {}): string {
  const {env, fType, wadh, otp} = pidOptionsSchema.parse(options);
  const attributes = [
    options.biometric === 'iris'
      ? 'fCount="0" iCount="1" iType="0"'
      : `fCount="1" fType="${fType}"`,
    `format="0" pidVer="2.0" timeout="20000" posh="UNKNOWN" env="${env}"`,
    wadh && `wadh="${wadh}"`,
    otp && `otp="${otp}"`,
  ].filter(Boolean);
  return `<PidOptions ver="1.0"><Opts ${attributes.join(' ')}/></PidOptions>`;
}

const serviceInfoSchema = z.object({
  RDService: z.object({status: z.string().trim().toUpperCase()}),
});

/** Reads `READY`, `NOTREADY` or `USED` from `RD_SERVICE_INFO`; `null` if malformed. */
export function readServiceStatus(xml: string): string | null {
  const info = serviceInfoSchema.safeParse(parseScannerXml(xml));
  return info.data?.RDService.status ?? null;
}
