import { addUnreadIds, markIdsRead, MAX_LOGGED_ID_COUNT } from './alertLog';

const EMPTY_LOG = { unreadIds: [], readIds: [] };
const IDS = Array.from({ length: MAX_LOGGED_ID_COUNT + 1 }, (_, index) => `alert-${index}`);

it('drops the oldest unread id beyond the limit', () => {
  expect(addUnreadIds(EMPTY_LOG, IDS).unreadIds).toEqual(IDS.slice(1));
});

it('drops the oldest read id beyond the limit', () => {
  expect(markIdsRead(EMPTY_LOG, IDS).readIds).toEqual(IDS.slice(1));
});
