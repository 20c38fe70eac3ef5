import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';

export function generateClientRef(): string {
  return generateUuid();
}

/** One `client_ref` for the life of the component, so that a retry repeats the same intent. */
export function useClientRef(): string {
  return useState(generateClientRef)[0];
}
