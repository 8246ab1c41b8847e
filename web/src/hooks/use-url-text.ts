import { useDebouncedCallback } from '@mantine/hooks';
import { useState } from 'react';
import { useUrlParams } from './use-url-params';

const URL_WRITE_DELAY_MS = 250;

/**
 * Keeps an input's text in the query parameter `name`. The text changes at once
 * and the URL follows, because navigation is asynchronous and rate-limited.
 */
export function useUrlText(name: string) {
  const [params, updateParams] = useUrlParams();
  const urlText = params.get(name) ?? '';
  const [draft, setDraft] = useState<string | null>(null);
  const writeUrl = useDebouncedCallback(
    (text: string) => updateParams({ [name]: text }),
    URL_WRITE_DELAY_MS,
  );

  if (draft === urlText) {
    setDraft(null);
  }

  function setText(text: string) {
    setDraft(text);
    writeUrl(text);
  }

  return [draft ?? urlText, setText] as const;
}
