import type { TFunction } from 'i18next';
import type { MessagePreview } from '../api/generated-api';

/** Returns a message as one line, for the list of conversations. */
export function formatMessagePreview(
  t: TFunction,
  { kind, text }: MessagePreview,
): string {
  return kind === 'text'
    ? text.replace(/\s+/g, ' ')
    : t(`chat.preview.${kind}`, { title: text });
}
