import { getNativeModule } from '../../../dev/testing/nativeModules';
import { createDeviceAdapters } from './deviceAdapters';

jest.mock('expo', () => jest.requireActual('../../../dev/testing/nativeModules').createExpoMock());

const { clock, billing, secureStorage } = createDeviceAdapters();

describe('clock', () => {
  it('follows a change of the device time zone', () => {
    getNativeModule('ExpoLocalization')
      .getCalendars.mockReturnValueOnce([{ timeZone: 'America/New_York' }])
      .mockReturnValueOnce([{ timeZone: 'Europe/Rome' }]);

    expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual(['America/New_York', 'Europe/Rome']);
  });
});

describe('billing', () => {
  it('has no product and no entitlement', async () => {
    expect(await billing.getProduct()).toBeNull();
    expect(await billing.currentEntitlement()).toBeNull();
  });

  it.each(['purchase', 'restore'] as const)(
    'reports an unavailable store on %s',
    async (method) => {
      expect(await billing[method]()).toEqual({ outcome: 'storeUnavailable' });
    },
  );
});

describe('secureStorage', () => {
  const secureStore = Object.assign(getNativeModule('ExpoSecureStore'), {
    getValueWithKeyAsync: jest.fn(async (key) => (key === 'token' ? 'abc' : null)),
    setValueWithKeyAsync: jest.fn(),
  });

  it('stores a value that is readable while the phone is locked', async () => {
    await secureStorage.setItem('token', 'abc');

    expect(secureStore.setValueWithKeyAsync).toHaveBeenCalledWith('abc', 'token', {
      keychainAccessible: secureStore.AFTER_FIRST_UNLOCK,
    });
  });

  it('reads a stored value, and null for an unknown key', async () => {
    expect(await secureStorage.getItem('token')).toBe('abc');
    expect(await secureStorage.getItem('other')).toBeNull();
  });
});
