import { findProvince, findRegion, getPlaceName, getRegionName } from '@/core/geography';
import { findOperator, OPERATORS } from '@/core/guarantees/operators';
import {
  createCompany,
  getCompanyKey,
  isSameCompany,
  type Company,
} from '@/core/strikes/companies';
import { compareStrings, getUniqueBy } from '@/lib/collections';
import { foldText, joinDetails, matchesQuery } from '@/lib/text';

/** An operator that serves more provinces than this is described by its region alone. */
const MAX_NAMED_PROVINCES = 3;

export interface CompanyOption {
  company: Company;
  /** "Naples · Campania" */
  placeLabel: string;
  searchTerms: string[];
}

const BUNDLED_COMPANIES = OPERATORS.map(({ name, region, provinces }) =>
  createCompany(name, { region, province: provinces[0] ?? null }),
);

function createOption(company: Company): CompanyOption {
  const { name, region, province } = company;
  const provinces = province ? [province] : (findOperator(name, company)?.provinces ?? []);
  const namedProvinces = provinces.length > MAX_NAMED_PROVINCES ? [] : provinces;
  const provinceNames = namedProvinces.map((code) => getPlaceName({ region, province: code }));
  const places = [findRegion(region), ...provinces.map(findProvince)];
  const placeNames = places.flatMap((place) => (place ? [place.name, place.italianName] : []));
  return {
    company,
    placeLabel: joinDetails([provinceNames.join(', '), getRegionName(region)]),
    searchTerms: [name, ...placeNames.map((placeName) => `${name} ${placeName}`)],
  };
}

/** Lists the bundled operators and `known`, those of `homeRegions` first, then by name. */
export function listCompanies(
  known: readonly Company[],
  homeRegions: readonly string[],
): CompanyOption[] {
  const getSortKey = ({ name, region }: Company) =>
    `${homeRegions.includes(region) ? 0 : 1}${foldText(name)}`;
  const unbundled = known.filter(
    (company) => !BUNDLED_COMPANIES.some((bundled) => isSameCompany(bundled, company)),
  );
  return getUniqueBy([...BUNDLED_COMPANIES, ...unbundled], getCompanyKey)
    .sort((first, second) => compareStrings(getSortKey(first), getSortKey(second)))
    .map(createOption);
}

export function searchCompanies(options: readonly CompanyOption[], query: string): CompanyOption[] {
  return options.filter(({ searchTerms }) => matchesQuery(searchTerms, query));
}
