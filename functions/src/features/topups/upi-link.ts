interface UpiLinkFields {
  upiAddress: string;
  payeeName: string;
  amountPaise: number;
  reference: string;
}

/** UPI apps expect `@` unescaped and a space as `%20`, which rules out `URLSearchParams`. */
function encodeValue(value: string): string {
  return encodeURIComponent(value).replaceAll('%40', '@');
}

export function buildUpiLink({
  upiAddress,
  payeeName,
  amountPaise,
  reference,
}: UpiLinkFields): string {
  const query = Object.entries({
    pa: upiAddress,
    pn: payeeName,
    am: (amountPaise / 100).toFixed(2),
    tr: reference,
    cu: 'INR',
  })
    .map(([name, value]) => `${name}=${encodeValue(value)}`)
    .join('&');
  return `upi://pay?${query}`;
}
