import '../../../test/support/nativeModuleMocks';

import notifee, { AndroidVisibility, AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createPushService } from './push';

const TARGET = {
  branchId: 'a',
  alertId: 'largeSale:INV/1',
  type: 'largeSale',
  refId: 'INV/1',
  updatedAt: '2027-01-08T20:31:00.000Z',
  businessDate: '2027-01-08',
};
const listener = jest.fn();
const flushPromises = () => new Promise(setImmediate);
let push;

async function displayAlert(overrides) {
  await push.displayNotification({
    id: 'alert',
    branchId: 'a',
    channel: 'largeSale',
    title: 'Large sale',
    body: '$650.00',
    target: TARGET,
    ...overrides,
  });
  return notifee.displayNotification.mock.lastCall[0];
}

function emitEvent(notification, { source = 'onForegroundEvent', type = EventType.PRESS } = {}) {
  return notifee[source].mock.lastCall[0]({ type, detail: { notification } });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  notifee.getInitialNotification.mockResolvedValue(null);
  push = createPushService(AsyncStorage);
});

describe('display', () => {
  it('uses a private Android channel of the alert type', async () => {
    const { android } = await displayAlert({ channel: 'dues' });
    expect(notifee.createChannel.mock.lastCall[0]).toMatchObject({ id: 'dues' });
    expect(android).toMatchObject({ channelId: 'dues', visibility: AndroidVisibility.PRIVATE });
  });

  it('omits undefined data values, which notifee rejects', async () => {
    const { data } = await displayAlert({ target: { ...TARGET, businessDate: undefined } });
    expect(Object.keys(data)).not.toContain('businessDate');
  });

  it('keeps markup in a product name as text', async () => {
    const title = 'M&M <small>';
    const expected = Platform.OS === 'android' ? 'M&amp;M &lt;small>' : title;
    expect(await displayAlert({ title, body: title })).toMatchObject({
      title: expected,
      body: expected,
    });
  });

  it("cancels only the given branch's notifications", async () => {
    const first = await displayAlert({ branchId: 'a' });
    const second = await displayAlert({ branchId: 'ab' });
    notifee.getDisplayedNotifications.mockResolvedValue([{ id: first.id }, { id: second.id }, {}]);
    await push.cancelNotifications('a');
    expect(notifee.cancelDisplayedNotification.mock.calls).toEqual([[first.id]]);
  });
});

describe('taps', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'])('reports a tap from %s', async (source) => {
    push.onOpen(listener);
    await emitEvent(await displayAlert(), { source });
    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  it('buffers a tap while there is no listener', async () => {
    const unsubscribe = push.onOpen(jest.fn());
    unsubscribe();
    await emitEvent(await displayAlert());
    push.onOpen(listener);
    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  it('reports a cold-start tap once when it also arrives as an event', async () => {
    const notification = await displayAlert();
    notifee.getInitialNotification.mockResolvedValue({ notification });
    push.onOpen(listener);
    await Promise.all([emitEvent(notification), flushPromises()]);
    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  it('does not repeat the initial notification in a restored process', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: await displayAlert() });
    push.onOpen(listener);
    await flushPromises();
    createPushService(AsyncStorage).onOpen(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  it('reports a tap on each display of one summary id', async () => {
    push.onOpen(listener);
    await emitEvent(await displayAlert({ target: null }));
    await emitEvent(await displayAlert({ target: null }));
    expect(listener.mock.calls).toEqual([[null], [null]]);
  });

  it('reports a tap when storage fails', async () => {
    const rejectAccess = () => Promise.reject(new Error('Disk is full'));
    createPushService({ getItem: rejectAccess, setItem: rejectAccess }).onOpen(listener);
    await emitEvent(await displayAlert());
    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  it('reports an invalid target as null', async () => {
    push.onOpen(listener);
    await emitEvent(await displayAlert({ target: { ...TARGET, branchId: '../a' } }));
    expect(listener.mock.calls).toEqual([[null]]);
  });

  it('ignores a dismissal', async () => {
    push.onOpen(listener);
    await emitEvent(await displayAlert(), { type: EventType.DISMISSED });
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  function setAuthorization(name, platformVersion = 33) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(platformVersion);
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[name],
    });
  }

  it.each([
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', Platform.OS === 'android' ? 'undetermined' : 'denied'],
  ])('maps %s to %s before the first request', async (name, expected) => {
    setAuthorization(name);
    expect(await push.getPermission()).toBe(expected);
  });

  it('is denied on a system version without a prompt', async () => {
    setAuthorization('DENIED', 32);
    expect(await push.getPermission()).toBe('denied');
  });

  it('stays denied after a refused request and a restart', async () => {
    setAuthorization('DENIED');
    await push.requestPermission();
    expect(await createPushService(AsyncStorage).getPermission()).toBe('denied');
  });
});
