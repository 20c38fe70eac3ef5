import {FieldValue} from 'firebase-admin/firestore';

/** Nested fields. A number is added to the stored one; a string is set. */
export interface Increments {
  [field: string]: number | string | Increments | undefined;
}

export function addIncrements(left: Increments, right: Increments): Increments {
  const sum = {...left};
  for (const [field, value] of Object.entries(right)) {
    const other = left[field];
    if (typeof value === 'number' && typeof other === 'number')
      sum[field] = other + value;
    else if (typeof value === 'object' && typeof other === 'object')
      sum[field] = addIncrements(other, value);
    else sum[field] = value;
  }
  return sum;
}

export function toFieldValues(increments: Increments): object {
  return Object.fromEntries(
    Object.entries(increments).map(([field, value]) => {
      // `+ 0` turns -0, which Firestore would store as a double, into 0.
      if (typeof value === 'number')
        return [field, FieldValue.increment(value + 0)];
      return [field, typeof value === 'object' ? toFieldValues(value) : value];
    }),
  );
}
