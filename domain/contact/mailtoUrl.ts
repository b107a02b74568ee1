/** Encodes both parts, so that neither can add a recipient or a header to the mail. */
export function buildMailtoUrl(address: string, subject?: string): string {
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  return subject
    ? `mailto:${recipient}?subject=${encodeURIComponent(subject)}`
    : `mailto:${recipient}`;
}
