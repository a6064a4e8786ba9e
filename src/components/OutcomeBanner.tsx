import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Banner, type BannerProps } from './Banner';

/** A banner that answers the user's action. iOS has no live regions, so it is announced there. */
export function OutcomeBanner(props: BannerProps) {
  useEffect(() => {
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(props.message);
  }, [props.message]);
  return <Banner {...props} />;
}
