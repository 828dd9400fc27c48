const PHONE_NUMBER_PATTERN = /^[+(\d][\d\s().\-/]*((x|ext\.?)\s*\d+)?$/i;
const MIN_DIGIT_COUNT = 7;

/** Accepts any country's notation, with an optional extension. */
export function isPhoneNumber(text: string): boolean {
  return (
    PHONE_NUMBER_PATTERN.test(text) &&
    text.replace(/\D/g, '').length >= MIN_DIGIT_COUNT
  );
}

/** Omits the extension, whose digits a dialer would append to the number. */
export function buildTelUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/[a-z].*/i, '').replace(/[^+\d]/g, '')}`;
}
