import { Platform } from 'react-native';

import type { Runtime } from '@/core/runtime';
import type { WidgetGateway } from '@/core/services/types';

import { registerAndroidWidgetHandler, updateAndroidWidgets } from './androidWidgets';
import { updateIosWidgets } from './iosWidgets';

export function createWidgetGateway(): WidgetGateway {
  return { update: Platform.OS === 'ios' ? updateIosWidgets : updateAndroidWidgets };
}

/** Call at the entry's module scope: Android redraws a widget without mounting a component. */
export function registerWidgetHandler(runtime: Pick<Runtime, 'services'>): void {
  if (Platform.OS === 'android') registerAndroidWidgetHandler(runtime.services.clock);
}
