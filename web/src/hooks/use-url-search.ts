import { useDebouncedCallback } from '@mantine/hooks';
import { useState } from 'react';
import { useUrlParams } from './use-url-params';

const URL_WRITE_DELAY_MS = 250;

/**
 * Keeps a search box's text in the `search` query parameter. The text changes at once
 * and the URL follows, because navigation is asynchronous and rate-limited.
 */
export function useUrlSearch() {
  const [params, updateParams] = useUrlParams();
  const urlText = params.get('search') ?? '';
  const [draft, setDraft] = useState<string | null>(null);
  const writeUrl = useDebouncedCallback(
    (search: string) => updateParams({ search, page: null }),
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
