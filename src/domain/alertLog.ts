/** Exceeds a large store's sales of one day, the period in which the server rewrites an alert. */
export const MAX_LOGGED_ID_COUNT = 2000;

/** The ids of one branch's alerts that this phone has delivered to the user, oldest first. */
export interface AlertLog {
  unreadIds: string[];
  readIds: string[];
}

export function getLoggedIds({ unreadIds, readIds }: AlertLog): Set<string> {
  return new Set([...unreadIds, ...readIds]);
}

export function addUnreadIds(log: AlertLog, ids: string[]): AlertLog {
  return { ...log, unreadIds: [...log.unreadIds, ...ids].slice(-MAX_LOGGED_ID_COUNT) };
}

export function markIdsRead({ unreadIds, readIds }: AlertLog, ids: string[]): AlertLog {
  const markedIds = new Set(ids);
  return {
    unreadIds: unreadIds.filter((id) => !markedIds.has(id)),
    readIds: [...new Set([...readIds, ...ids])].slice(-MAX_LOGGED_ID_COUNT),
  };
}

export function retainIds({ unreadIds, readIds }: AlertLog, ids: string[]): AlertLog {
  const retainedIds = new Set(ids);
  const isRetained = (id: string) => retainedIds.has(id);
  return { unreadIds: unreadIds.filter(isRetained), readIds: readIds.filter(isRetained) };
}
