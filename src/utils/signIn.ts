export const CODE_LENGTH = 6;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

/** Detects typing mistakes without a request. The server's validation is authoritative. */
export function findEmailError(text: string): string | undefined {
  return EMAIL_PATTERN.test(normalizeEmail(text)) ? undefined : 'Enter a valid email address.';
}

/** Returns the first digits of typed or pasted `text`, in any script. */
export function extractCode(text: string): string {
  return (text.normalize('NFKC').match(/\p{Nd}/gu) ?? []).slice(0, CODE_LENGTH).join('');
}
