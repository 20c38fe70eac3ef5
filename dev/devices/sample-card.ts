import type {CardData} from '@contract';

/** What the stand-in reader reads from every card. Tests search stored data for these values. */
export const SAMPLE_CARD: CardData = {
  masked_number: '999999XXXXXX4321',
  encrypted_data: 'SAMPLE-ENCRYPTED-CARD-BLOCK',
};

/** The stand-in bank's approval. The stand-in card declines any other. */
export const SAMPLE_ISSUER_RESPONSE = 'SAMPLE-ISSUER-CRYPTOGRAM';
