/** The permutation that Verhoeff applies once per digit position. */
const PERMUTATION = '1576283094';

/** Multiplication in the dihedral group D5: 0-4 are rotations, 5-9 reflections. */
function multiplyDihedral(left: number, right: number): number {
  const rotation = left < 5 ? (left + right) % 5 : (left - right + 10) % 5;
  const isReflection = left < 5 !== right < 5;
  return isReflection ? rotation + 5 : rotation;
}

function permuteDigit(digit: number, position: number): number {
  let result = digit;
  for (let step = 0; step < position % 8; step++) {
    result = Number(PERMUTATION[result]);
  }
  return result;
}

/** Whether the last digit of `digits` is the Verhoeff check digit of the rest. */
export function hasVerhoeffChecksum(digits: string): boolean {
  const checksum = [...digits]
    .reverse()
    .map((digit, position) => permuteDigit(Number(digit), position))
    .reduce(multiplyDihedral, 0);
  return checksum === 0;
}
