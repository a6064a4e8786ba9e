import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakeCalendar } from '../services/FakeCalendar';
import { FakeDateTimeField } from '../services/FakeDateTimeField';
import { FakePushGateway } from '../services/FakePushGateway';
import { FakeWidget } from '../services/FakeWidget';
import type { DevPlatform } from './devPlatform';
import type { Presets } from './presets';

export function createBrowserPlatform(presets: Presets): DevPlatform {
  const push = new FakePushGateway();
  push.permission = presets.permission ?? push.permission;
  push.promptAnswer = presets.promptAnswer ?? push.promptAnswer;
  const calendar = new FakeCalendar();
  calendar.result = presets.calendar ?? calendar.result;
  return {
    services: {
      push,
      calendar,
      // Unlike FakeSecureStorage, this keeps a purchase across page reloads.
      secureStorage: AsyncStorage,
      widget: new FakeWidget(),
      DateTimeField: FakeDateTimeField,
    },
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    registerHandlers() {},
  };
}
