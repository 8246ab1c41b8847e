import { useRef } from 'react';
import { v4 as generateUuid } from 'uuid';

/** Returns a function that gives a retry of the same `body` the same id, so that the server stores it once. */
export function useRequestId(): (body: object) => string {
  const lastRequest = useRef<{ id: string; json: string }>(null);
  return body => {
    const json = JSON.stringify(body);
    if (lastRequest.current?.json !== json) {
      lastRequest.current = { id: generateUuid(), json };
    }
    return lastRequest.current.id;
  };
}
