import type { Services } from '@/core/services/types';

import { FakeAdSlot } from './FakeAdSlot';
import { FakeBilling } from './FakeBilling';
import { FakeCalendar } from './FakeCalendar';
import { FakeClock } from './FakeClock';
import { FakeDateTimeField } from './FakeDateTimeField';
import { FakePushGateway } from './FakePushGateway';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeWidget } from './FakeWidget';

export function createFakeServices(api: Services['api']) {
  return {
    api,
    clock: new FakeClock(),
    billing: new FakeBilling(),
    push: new FakePushGateway(),
    calendar: new FakeCalendar(),
    secureStorage: new FakeSecureStorage(),
    widget: new FakeWidget(),
    AdSlot: FakeAdSlot,
    DateTimeField: FakeDateTimeField,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
