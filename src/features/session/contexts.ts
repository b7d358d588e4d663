import { createContext, use } from 'react';
import { useStore } from 'zustand';

import { hasPermission, type Permission } from '../../domain';
import type { Books, BooksState, Session, SessionState } from '../../sync/types';

export const SessionContext = createContext<Session | null>(null);
export const BooksContext = createContext<Books | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}

export function useBooks(): Books {
  const books = use(BooksContext);
  if (!books) throw new Error('useBooks requires a BooksContext provider');
  return books;
}

/** `selector` must return a primitive or an object held by the state, not a new object. */
export function useBooksState<Selected>(selector: (state: BooksState) => Selected): Selected {
  return useStore(useBooks().store, selector);
}

export const useBusiness = () => useBooksState((state) => state.business);

export const useMember = () => useBooksState((state) => state.member);

export function usePermission(permission: Permission): boolean {
  return useBooksState((state) => hasPermission(state.member.role, permission));
}

export const useIsOnline = () => useBooksState((state) => state.status.isOnline);

/** False during a first sync, while balances and stock lack the vouchers that are still to arrive. */
export const useIsHistoryComplete = () => useBooksState((state) => state.status.historyProgress === null);
