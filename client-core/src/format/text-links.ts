/** A web address without its closing punctuation, or a phone number of 9 to 15 digits that starts with + or 0. */
const LINK_PATTERN =
  /(https?:\/\/\S*[^\s.,;:!?)]|(?:\+\d|\b0)(?:[ ()/-]{0,3}\d){8,14}\b)/;

interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

function getLinkUrl(linkText: string): string {
  return linkText.startsWith('http')
    ? linkText
    : // In "+49 (0) 241", the 0 is dialed only without the country code.
      `tel:${linkText.replace(/\(0\)|[^+\d]/g, '')}`;
}

/** Splits `text` into plain segments, web addresses and phone numbers. */
export function splitLinks(text: string): TextSegment[] {
  // With a capturing group, split() returns the matches at the odd indexes.
  return text.split(LINK_PATTERN).map((segmentText, index) => ({
    text: segmentText,
    url: index % 2 === 1 ? getLinkUrl(segmentText) : null,
  }));
}
