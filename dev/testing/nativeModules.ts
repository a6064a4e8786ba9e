/**
 * Lets a test replace Expo's native modules while each package's real JavaScript runs:
 * `jest.mock('expo', () => jest.requireActual('.../nativeModules').createExpoMock())`.
 */
const actualExpo = jest.requireActual('expo');
const nativeModules = new Map();

/** Returns the instance that the package holds. Add functions to it, and `emit` its events. */
export function getNativeModule(name: string) {
  if (!nativeModules.has(name)) nativeModules.set(name, new actualExpo.NativeModule());
  return nativeModules.get(name);
}

/** Packages read these members on import, before a test can add them. */
const IMPORT_TIME_MEMBERS = {
  CalendarNext: {
    ExpoCalendar: class {},
    ExpoCalendarAttendee: class {},
    ExpoCalendarEvent: class {},
    ExpoCalendarReminder: class {},
    requestCalendarPermissions: jest.fn(),
  },
  ExpoLocalization: { getCalendars: jest.fn() },
  // The raw values of SecureStoreAccessible.swift.
  ExpoSecureStore: { AFTER_FIRST_UNLOCK: 0, WHEN_UNLOCKED: 5 },
  ExpoTaskManager: {
    EVENT_NAME: 'TaskManager.executeTask',
    __expo_module_name__: 'ExpoTaskManager',
  },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
};

export function createExpoMock() {
  for (const [name, members] of Object.entries(IMPORT_TIME_MEMBERS)) {
    Object.assign(getNativeModule(name), members);
  }
  return { ...actualExpo, requireNativeModule: getNativeModule, isRunningInExpoGo: () => false };
}
