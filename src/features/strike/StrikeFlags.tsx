import { Banner, type BannerProps } from '@/components/Banner';
import { FREIGHT_ONLY_SENTENCE } from '@/core/copy/sentences';
import type { Entry } from '@/core/strikes/entries';

function listFlags({ status, sector, notices, windows }: Entry): BannerProps[] {
  const strikes = notices.map(({ strike }) => strike);
  const isActive = status === 'active';
  const isVirtual = strikes.every((strike) => strike.isVirtual);
  const flags: [boolean, BannerProps][] = [
    [
      status === 'cancelled',
      {
        tone: 'success',
        icon: 'check-circle-outline',
        message: 'The official list marks this strike as called off, suspended or postponed.',
      },
    ],
    [
      status === 'removed',
      {
        tone: 'success',
        icon: 'help-circle-outline',
        message: 'This strike has left the official list, which usually means it is called off.',
      },
    ],
    [
      isVirtual,
      {
        tone: 'neutral',
        icon: 'information-outline',
        message: 'This is a virtual strike: staff protest but work as normal.',
      },
    ],
    [
      !isVirtual && sector === 'other',
      {
        tone: 'neutral',
        icon: 'information-outline',
        message: 'These staff support transport. The notice names no passenger service.',
      },
    ],
    [
      !isVirtual && sector !== 'other' && windows.length === 0,
      {
        tone: 'neutral',
        icon: 'information-outline',
        message: 'The notice excludes transport from this strike.',
      },
    ],
    [
      isActive && windows.length > 0 && windows.every((window) => window.sector === 'freight'),
      { tone: 'neutral', icon: 'truck', message: FREIGHT_ONLY_SENTENCE },
    ],
    [
      isActive && strikes.some((strike) => strike.hasMinistryOrder),
      {
        icon: 'gavel',
        message:
          'A ministry order may shorten or postpone this strike. See the official note below.',
      },
    ],
  ];
  return flags.filter(([isSet]) => isSet).map(([, banner]) => banner);
}

export function StrikeFlags({ entry }: { entry: Entry }) {
  return listFlags(entry).map((flag) => <Banner key={flag.message} {...flag} />);
}
