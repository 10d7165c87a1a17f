import { createContext, use } from 'react';
import { useStore, type ExtractState } from 'zustand';

import type { Runtime } from './runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}

export function useServices() {
  return useRuntime().services;
}

type Selector<Name extends keyof Runtime, Value> = (state: ExtractState<Runtime[Name]>) => Value;

export function useBranches<Value>(selector: Selector<'branches', Value>): Value {
  return useStore(useRuntime().branches, selector);
}

export function useDevice<Value>(selector: Selector<'device', Value>): Value {
  return useStore(useRuntime().device, selector);
}

export function useSettings<Value>(selector: Selector<'settings', Value>): Value {
  return useStore(useRuntime().settings, selector);
}

export function useSync<Value>(selector: Selector<'sync', Value>): Value {
  return useStore(useRuntime().sync, selector);
}

export function useToasts<Value>(selector: Selector<'toasts', Value>): Value {
  return useStore(useRuntime().toasts, selector);
}
