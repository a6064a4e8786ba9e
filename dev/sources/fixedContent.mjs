// The content of the stand-in sources for the end-to-end tests and the screenshots.
import {
  buildAirTrafficRows,
  buildFerryRow,
  buildFreightRow,
  buildGeneralRow,
  buildLocalRow,
  buildNationalRailRow,
  buildRegionalRailRow,
  buildTaxiRow,
  buildTransportExcludedRow,
  buildVirtualRow,
  OPERATORS,
} from './rowBuilders.mjs';

/** The app's default time in Rome for this content: Thursday evening. */
export const FIXED_TIME = '2027-01-14T18:40';

const naplesRow = buildLocalRow('2027-01-15', OPERATORS.naples, '4 ORE: DALLE 11.00 ALLE 15.00');

const severalSectorsRow = {
  day: '2027-02-01',
  sector: 'Plurisettoriale',
  staff: "PERSONALE AZIENDE ATTIVITA' FERROVIARIE, TRASPORTO PUBBLICO LOCALE, MARITTIMO ED AEREO",
  hours:
    "1/2 FERROVIARIO 8 ORE: DALLE 9.00 ALLE 17.00 - 2/2 TPL E MARITTIMO 4 ORE CON MODALITA' TERRITORIALI - 3/2 AEREO: 4 ORE: DALLE 10.00 ALLE 14.00",
  unions: 'USB LAVORO PRIVATO',
};

const ministryOrderRow = {
  ...buildLocalRow('2027-01-22', OPERATORS.rome, '4 ORE: DALLE 9.00 ALLE 13.00'),
  note: 'ORDINANZA MINISTERIALE N. 210 T DI RIDUZIONE A 4 ORE',
};

const longCompanyRow = {
  day: '2027-01-15',
  sector: 'Trasporto pubblico locale',
  staff: 'PERSONALE SOC. CONSORZIO AUTOSERVIZI RIUNITI MONTEFELTRO VALMARECCHIA DI RIMINI',
  hours: '24 ORE: DALLE 8.30 ALLE 13.00 E DALLE 16.00 A FINE SERVIZIO',
  region: 'Emilia-Romagna',
  province: 'Rimini',
};

export const FIXED_CONTENT = {
  listDay: '2027-01-14',
  rows: [
    buildLocalRow('2027-01-14', OPERATORS.palermo, '8 ORE: DALLE 9.30 ALLE 17.30'),
    naplesRow,
    naplesRow,
    longCompanyRow,
    ...buildAirTrafficRows('2027-01-15'),
    buildLocalRow('2027-01-16', OPERATORS.turin, "4 ORE VARIE MODALITA'"),
    buildLocalRow('2027-01-18', OPERATORS.milan, '24 ORE: DALLE 8.45 ALLE 15.00'),
    buildNationalRailRow('2027-01-19'),
    { ...buildNationalRailRow('2027-01-21'), isCancelled: true },
    ministryOrderRow,
    buildRegionalRailRow('2027-01-25', 'TRENORD', 'Lombardia'),
    buildTaxiRow('2027-01-26'),
    buildFerryRow('2027-01-27'),
    severalSectorsRow,
    buildVirtualRow('2027-02-05'),
    buildTransportExcludedRow('2027-02-08'),
    buildFreightRow('2027-02-09'),
    buildGeneralRow('2027-02-12'),
  ],
  removedRows: [buildLocalRow('2027-01-18', OPERATORS.florence, '24 ORE')],
  schoolStrikes: [
    { day: '2026-12-11', title: 'Sciopero nazionale della scuola' },
    { day: '2027-01-25', title: 'Sciopero nazionale della scuola', isCancelled: true },
    {
      day: '2027-01-27',
      title: 'Sciopero del personale delle università',
      staff: 'Personale delle università',
    },
    { day: '2027-01-29', title: 'Sciopero nazionale della scuola' },
    { day: '2027-02-12', title: 'Sciopero nazionale della scuola' },
    {
      day: '2027-02-12',
      title: 'Sciopero generale dei settori pubblici e privati',
      unions: ['USB', 'CUB'],
    },
  ],
};
