import { formatStaff } from '@/core/copy/entries';
import type { Entry } from '@/core/strikes/entries';
import type { Strike } from '@/core/strikes/strike';
import { getUnique, groupBy } from '@/lib/collections';
import { joinWords } from '@/lib/text';

import type { InformationRow } from './InformationCard';

const STAFF_ROLES: Record<Strike['staffGroup'], string> = {
  all_staff: 'The notice is not limited to one kind of staff.',
  crew: 'These staff drive, fly or work on board.',
  air_traffic_control: 'These staff direct aircraft on the ground and in the air.',
  ground_handling: 'These staff handle check-in, baggage and aircraft at the airport.',
  security: 'These staff screen passengers or guard stations and airports.',
  maintenance: 'These staff inspect and repair vehicles, track or equipment.',
  contractor: 'These staff provide services such as cleaning or catering for an operator.',
  office: 'These staff work in administration, sales or customer service.',
  unknown: 'The official note below says which staff.',
};

/** Returns one row for each group of staff, naming its companies and places. */
export function listStaffRows({ notices }: Entry): InformationRow[] {
  const strikes = notices.map(({ strike }) => strike).filter(formatStaff);
  const groups = groupBy(strikes, ({ staffGroup, location }) =>
    // All the staff of two companies at two airports are separate facts.
    staffGroup === 'all_staff' ? `${staffGroup}|${location}` : staffGroup,
  );
  return [...groups.values()].map((members) => {
    const companies = joinWords(getUnique(members.flatMap((strike) => strike.companies)));
    const locations = getUnique(members.map((strike) => strike.location));
    const location = locations.every((name) => name !== null) ? joinWords(locations) : null;
    const role = STAFF_ROLES[members[0].staffGroup];
    return {
      icon: 'account-group-outline',
      title: formatStaff({ ...members[0], location }) ?? 'Some staff',
      subtitle: companies ? `${companies}. ${role}` : role,
    };
  });
}
