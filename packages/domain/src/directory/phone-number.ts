const THAI_PREFIX = '+66';

function partsOf(phone: string): { number: string; extension: string | undefined } {
  const [number = '', extension] = phone.split(';ext=');
  // A hotline such as 1669 has no international form.
  return { number: /^\+661\d{3}$/.test(number) ? number.slice(THAI_PREFIX.length) : number, extension };
}

/** The `tel:` link for a stored phone. The comma makes both platforms pause, then dial the extension. */
export function dialLink(phone: string): string {
  const { number, extension } = partsOf(phone);
  return `tel:${number}${extension ? `,${extension}` : ''}`;
}

/** A stored phone as it is written in Thailand: 02 123 4567, 053 123 456, 081 234 5678. */
export function writtenPhone(phone: string): { number: string; extension: string | undefined } {
  const { number, extension } = partsOf(phone);
  return { number: number.replace(/^\+66(2|\d\d)(\d{3})(\d{3,4})$/, '0$1 $2 $3'), extension };
}
