import {z} from 'zod';

import {extractIfsc} from './ifsc';
import {codeSchema, normalizeTyped, rawTextSchema} from './text';
import {hasVerhoeffChecksum} from './verhoeff';

export const VIRTUAL_ID_LENGTH = 16;

function isIssuableAadhaar(digits: string): boolean {
  const isPalindrome = digits === [...digits].reverse().join('');
  return /^[2-9]/.test(digits) && !isPalindrome && hasVerhoeffChecksum(digits);
}

/** Removes a country or trunk prefix, but only when ten digits remain. */
function stripDialPrefix(text: string): string {
  return text
    .replace(/[().]/g, '')
    .replace(/^(?:(?:\+|00|0)?910?|0)(?=\d{10}$)/, '');
}

export const aadhaarSchema = codeSchema
  .regex(/^\d{12}$/, {error: 'aadhaar_length', abort: true})
  .refine(isIssuableAadhaar, {error: 'aadhaar_checksum'});

/** Whether `digits` has the length of a Virtual ID. */
export function isVirtualId(digits: string): boolean {
  return digits.length === VIRTUAL_ID_LENGTH;
}

/** An Aadhaar number, or the 16-digit Virtual ID that replaces it. */
export const aadhaarOrVirtualIdSchema = codeSchema
  .regex(/^\d{12,}$/, {error: 'aadhaar_length', abort: true})
  .regex(/^(\d{12}|\d{16})$/, {error: 'virtual_id_length', abort: true})
  .refine(digits => isVirtualId(digits) || isIssuableAadhaar(digits), {
    error: 'aadhaar_checksum',
    abort: true,
  })
  .refine(hasVerhoeffChecksum, {error: 'virtual_id_checksum'});

export const mobileSchema = codeSchema
  .overwrite(stripDialPrefix)
  .regex(/^\d{10}$/, {error: 'mobile_length', abort: true})
  .regex(/^[6-9]/, {error: 'mobile_prefix'});

export const panSchema = codeSchema.regex(
  /^[A-Z]{3}[ABCFGHJLPT][A-Z](?!0000)\d{4}[A-Z]$/,
  {error: 'pan_format'},
);

export const ifscSchema = rawTextSchema
  .overwrite(extractIfsc)
  .min(1, {error: 'required', abort: true})
  .regex(/^[A-Z]{4}0[A-Z0-9]{6}$/, {
    error: 'ifsc_format',
  });

export const accountNumberSchema = codeSchema.regex(/^\d{9,18}$/, {
  error: 'account_number_format',
});

export const pinSchema = codeSchema.regex(/^\d{4}$/, {error: 'pin_format'});

export const otpSchema = codeSchema.regex(/^\d{6}$/, {error: 'otp_format'});

/** An OTP that a partner issues. */
export const partnerOtpSchema = codeSchema.regex(/^\d{4,8}$/, {
  error: 'partner_otp_format',
});

/** A partner's opaque reference, which the app hands back unchanged. */
export const partnerReferenceSchema = z
  .string({error: 'required'})
  .max(200, {error: 'too_long'});

export const emailSchema = rawTextSchema
  .overwrite(text => normalizeTyped(text).toLowerCase())
  .min(1, {error: 'required', abort: true})
  .max(254, {error: 'too_long', abort: true})
  .regex(z.regexes.email, {error: 'email_format'});

/** Passwords are compared exactly as typed, so they are not normalised. */
export const passwordSchema = rawTextSchema
  .min(8, {error: 'password_length'})
  .max(128, {error: 'too_long'});

export const currentPasswordSchema = rawTextSchema.min(1, {error: 'required'});

/** The idempotency key that the app generates for one confirmed intent. */
export const clientRefSchema = z.guid({error: 'format'}).toLowerCase();

/** An id that is safe as one Firestore path segment. */
export const documentIdSchema = z
  .string({error: 'required'})
  .min(1, {error: 'required', abort: true})
  .regex(/^[A-Za-z0-9][\w-]{0,127}$/, {error: 'format'});

/** A calendar day, `YYYY-MM-DD`. */
export const daySchema = z.iso.date({error: 'date_format'});

export const coordinatesSchema = z.object(
  {
    latitude: z.number().min(-90).max(90),
    longitude: z.number().min(-180).max(180),
  },
  {error: 'required'},
);
export type Coordinates = z.output<typeof coordinatesSchema>;

/** Phone details that partners require with a request. */
export const deviceDetailsSchema = z.object({
  id: z.string().max(100),
  model: z.string().max(100),
  os: z.string().max(100),
  app_version: z.string().max(40),
});
export type DeviceDetails = z.output<typeof deviceDetailsSchema>;
