import type { SharedText } from '../services/services';

/** Percent-encodes every part and uses CRLF line breaks, as RFC 6068 requires. */
export function buildMailtoUrl(address: string, draft?: SharedText): string {
  const url = `mailto:${encodeURIComponent(address).replace('%40', '@')}`;
  if (!draft) {
    return url;
  }
  const subject = encodeURIComponent(draft.subject);
  const body = encodeURIComponent(draft.message.replace(/\n/g, '\r\n'));
  return `${url}?subject=${subject}&body=${body}`;
}
