import {XMLParser} from 'fast-xml-parser';
import {z} from 'zod';

export const BIOMETRICS = ['fingerprint', 'iris'] as const;
export type Biometric = (typeof BIOMETRICS)[number];

/** Real captures are 5 to 30 KB. */
export const MAX_CAPTURE_LENGTH = 100_000;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  alwaysCreateTextNode: true,
  parseTagValue: false,
  processEntities: false,
  removeNSPrefix: true,
});

/** Parses a scanner service's XML; `null` if it is malformed or oversized. */
export function parseScannerXml(xml: string): unknown {
  if (xml.length > MAX_CAPTURE_LENGTH) return null;
  try {
    return parser.parse(xml.trim(), true);
  } catch {
    return null;
  }
}

const responseSchema = z.object({
  PidData: z.object({
    Resp: z.object({
      errCode: z.string().trim().optional(),
      qScore: z.string().trim().optional(),
    }),
  }),
});

const contentSchema = z.object({'#text': z.string().trim().min(1)});
const encryptedBlocksSchema = z.object({
  PidData: z.object({
    Skey: contentSchema,
    Hmac: contentSchema,
    Data: contentSchema,
  }),
});

export interface CaptureSummary {
  /** `errCode` is `0`, and `Skey`, `Hmac` and `Data` have content. */
  ok: boolean;
  /** The device's `errCode`. It is text because some vendors send no number. */
  code: string | null;
  /** `qScore`, 0 to 100. */
  quality: number | null;
}

/** Summarises the `PidData` XML of a UIDAI registered device. Never throws. */
export function readCapture(xml: string): CaptureSummary {
  const parsed = parseScannerXml(xml);
  const response = responseSchema.safeParse(parsed).data?.PidData.Resp;
  const code = response?.errCode || null;
  const quality = Number.parseFloat(response?.qScore ?? '');
  return {
    ok: code === '0' && encryptedBlocksSchema.safeParse(parsed).success,
    code,
    quality: quality >= 0 ? quality : null,
  };
}

/** A successful capture's XML, unchanged. */
export const captureSchema = z
  .string({error: 'required'})
  .max(MAX_CAPTURE_LENGTH, {error: 'too_long', abort: true})
  .refine(xml => readCapture(xml).ok, {error: 'capture_invalid'});
