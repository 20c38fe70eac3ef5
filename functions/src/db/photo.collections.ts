import type {PhotoPurpose} from '@contract';

import {defineCollection, type Expiring} from './collection';

/** `photos/{id}`: server-only. */
export interface Photo {
  id: string;
  user_id: string;
  purpose: PhotoPurpose;
  base64: string;
  /** Who may fetch it besides its owner and the admins. */
  viewer_ids: string[];
  created_at: number;
  /** The TTL of an upload that no record refers to; `null` once it is attached. */
  delete_at: Date | null;
}

export const photosCollection = defineCollection<Photo>('photos');

/** `photoQuotas/{uid}_{IST day}`. */
export const photoQuotasCollection = defineCollection<
  Expiring & {upload_count: number}
>('photoQuotas');
