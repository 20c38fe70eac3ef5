import {z} from 'zod';

import {
  type CallTable,
  computeUploadLimit,
  declareResult,
} from '../call-definition';
import {documentIdSchema} from '../input/identifiers';
import {MAX_PHOTO_BASE64_LENGTH, photoSchema} from '../input/photo';

const PHOTO_PURPOSES = ['slip', 'ticket', 'kyc'] as const;
export type PhotoPurpose = (typeof PHOTO_PURPOSES)[number];

export const PHOTOS_REFUSALS = ['photo_quota', 'photo_missing'] as const;

export const photosCalls = {
  /** The id derives from the caller, purpose and content, so a retry returns the same id. */
  uploadPhoto: {
    access: 'user',
    hourlyLimit: 120,
    maxRequestBytes: computeUploadLimit(MAX_PHOTO_BASE64_LENGTH),
    input: z.object({purpose: z.enum(PHOTO_PURPOSES), photo: photoSchema}),
    result: declareResult<{id: string}>(),
  },
  /** For the owner, an admin, a viewer granted when the photo was attached, or a KYC's approver. */
  getPhoto: {
    access: 'user',
    hourlyLimit: 600,
    input: z.object({photo_id: documentIdSchema}),
    result: declareResult<{base64: string}>(),
  },
} satisfies CallTable;
