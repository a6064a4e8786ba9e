import { doPlacesOverlap, type Place } from '@/core/geography';

import operatorTable from './operators.json';

export interface OperatorService {
  label: string;
  /** Space-separated `HH:MM-HH:MM` bands. 00:00 and 24:00 are the start and end of service. */
  hours: string;
  /** Limits the service to one of the operator's provinces. */
  province?: string;
  /** Limits the service to July and August (true) or to the other months (false). */
  isSummer?: boolean;
}

export interface Operator {
  /** The server's display name for the company. */
  name: string;
  aliases?: string[];
  region: string;
  /** Empty when the operator serves the whole region. */
  provinces: string[];
  services: OperatorService[];
  note?: string;
  /** The operator's standing rules. Absent when the hours come from one strike's notice. */
  rulesUrl?: string;
  noticesUrl: string;
  isPressReported?: boolean;
}

export const OPERATORS: readonly Operator[] = operatorTable;

export function getOperatorPlaces({ region, provinces }: Operator): Place[] {
  if (provinces.length === 0) return [{ region, province: null }];
  return provinces.map((province) => ({ region, province }));
}

export function servesPlace(operator: Operator, place: Place): boolean {
  return (
    operator.region === place.region &&
    getOperatorPlaces(operator).some((served) => doPlacesOverlap(served, place))
  );
}

export function findOperator(name: string, place: Place): Operator | undefined {
  return OPERATORS.find(
    (operator) =>
      (operator.name === name || operator.aliases?.includes(name)) && servesPlace(operator, place),
  );
}
