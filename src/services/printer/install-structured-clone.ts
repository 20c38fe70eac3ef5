import structuredClonePolyfill from '@ungap/structured-clone';

// The receipt encoder calls `structuredClone`, which Hermes lacks.
if (!('structuredClone' in globalThis))
  Object.assign(globalThis, {structuredClone: structuredClonePolyfill});
