const crypto = jest.requireActual('node:crypto');

/** `node:crypto` with scrypt at its minimum cost, for files that check hundreds of PINs. */
export const lowCostCrypto = {
  ...crypto,
  scrypt: (password, salt, keyLength, callback) =>
    crypto.scrypt(password, salt, keyLength, {N: 2}, callback),
};
