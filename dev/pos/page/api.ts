import { useEffect, useState } from 'react';

import type { Action } from '../server/actions';

const POLL_INTERVAL_MS = 2000;

type Result<Data> = { data: Data; error?: undefined } | { data?: undefined; error: string };

async function fetchJson<Data>(url: string, init?: RequestInit): Promise<Result<Data>> {
  try {
    const response = await fetch(url, init);
    const body = await response.json();
    return response.ok ? { data: body } : { error: body.message };
  } catch {
    return { error: 'The simulator is not running. Start it with npm run dev.' };
  }
}

/** Polls `url`, and at once when `refreshKey` changes. A failed poll keeps the previous data. */
export function usePolling<Data>(url: string, refreshKey: unknown) {
  const [state, setState] = useState<{ data?: Data; error?: string }>({});
  useEffect(() => {
    let isCurrent = true;
    async function pollUrl() {
      const { data, error } = await fetchJson<Data>(url);
      if (!isCurrent) return;
      setState((previous) => ({ data: data ?? previous.data, error }));
      timer = setTimeout(pollUrl, POLL_INTERVAL_MS);
    }
    let timer = setTimeout(pollUrl);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [url, refreshKey]);
  return state;
}

export type Actions = ReturnType<typeof useActions>;

export function useActions(url: string) {
  const [isPending, setIsPending] = useState(false);
  const [lastResult, setLastResult] = useState<Result<{ message: string }>>();

  async function sendAction(action: Action): Promise<void> {
    setIsPending(true);
    const headers = { 'Content-Type': 'application/json' };
    setLastResult(await fetchJson(url, { method: 'POST', headers, body: JSON.stringify(action) }));
    setIsPending(false);
  }

  return { isPending, lastResult, sendAction };
}
