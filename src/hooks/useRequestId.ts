import { isEqual } from 'es-toolkit/predicate';
import { useRef } from 'react';

import { useServices } from '../services/ServicesContext';

/** Gives the same id while `input` stays the same, so that the server recognizes a retry. */
export function useRequestId(): (input: unknown) => string {
  const services = useServices();
  const lastRequest = useRef<{ id: string; input: unknown }>(null);

  return input => {
    if (!lastRequest.current || !isEqual(lastRequest.current.input, input)) {
      lastRequest.current = { id: services.generateUuid(), input };
    }
    return lastRequest.current.id;
  };
}
