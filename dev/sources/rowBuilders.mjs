// Builds ministry rows of the common kinds. None describes a real strike.
import { addDays, formatDay } from './days.mjs';

const formatTextDate = (day) => formatDay(day, 'd/M');

/** `place` is `[company, town, region]`, where the town is a provincial capital. */
export function buildLocalRow(day, [company, province, region], hours) {
  const staff = `PERSONALE SOC. ${company} DI ${province.toUpperCase()}`;
  return { day, sector: 'Trasporto pubblico locale', staff, hours, region, province };
}

export function buildRegionalRailRow(day, company, region) {
  const staff = `PERSONALE DI MACCHINA E DI BORDO SOC. ${company} ${region.toUpperCase()}`;
  return { day, sector: 'Ferroviario', staff, hours: '8 ORE: DALLE 9.01 ALLE 17.00', region };
}

/** Runs from 21:00 on `day` until the next evening. */
export function buildNationalRailRow(day) {
  const endDay = addDays(day, 1);
  return {
    day,
    endDay,
    sector: 'Plurisettoriale',
    staff: "PERSONALE IMPRESE CHE SVOLGONO ATTIVITA' FERROVIARIA",
    hours: `SETTORE FERROVIARIO 24 ORE: DALLE 21.00 DEL ${formatTextDate(day)} ALLE 20.59 DEL ${formatTextDate(endDay)}`,
    unions: 'CUB TRASPORTI/SGB',
  };
}

export function buildAirTrafficRows(day) {
  return [
    ['ENAV', '24 ORE'],
    ['TECHNO SKY', '24 ORE'],
    ['ENAV APT NAPOLI', '24 ORE: DALLE 00.00 ALLE 24.00'],
    ['ENAV APT LINATE', '24 ORE: DALLE 00.00 ALLE 24.00'],
    ['ENAV APT CATANIA', '24 ORE: DALLE 00.00 ALLE 24.00'],
    ['ENAV ACC MILANO', '4 ORE: DALLE 13.00 ALLE 17.00'],
    ['ENAV ACC ROMA', '4 ORE: DALLE 13.00 ALLE 17.00'],
  ].map(([unit, hours]) => ({ day, sector: 'Aereo', staff: `PERSONALE SOC. ${unit}`, hours }));
}

/** Trains stop on the evening before `day`, the only listed date. */
export function buildGeneralRow(day) {
  const railHours = `DALLE 21.00 DEL ${formatTextDate(addDays(day, -1))} ALLE 21.00 DEL ${formatTextDate(day)}`;
  return {
    day,
    sector: 'Generale',
    staff: 'SCIOPERO GENERALE SETTORI PUBBLICI E PRIVATI',
    hours: `INTERA GIORNATA - FERROVIARIO: ${railHours} - TPL: 24 ORE VARIE MODALITA'`,
    note: 'ESCLUSO SETTORE AEREO',
    unions: 'USB/CUB',
  };
}

export function buildTransportExcludedRow(day) {
  return {
    day,
    sector: 'Generale',
    staff: 'SCIOPERO GENERALE CATEGORIE PUBBLICHE E PRIVATE',
    hours: 'INTERA GIORNATA',
    note: 'ESCLUSO INTERO SETTORE TRASPORTI',
    unions: 'SI COBAS',
  };
}

export function buildVirtualRow(day) {
  return {
    day,
    sector: 'Elicotteri',
    staff: 'SCIOPERO VIRTUALE PERSONALE DI VOLO SOC. AVINCIS',
    hours: '8 ORE: DALLE 10.00 ALLE 18.00',
    note: 'SCIOPERO VIRTUALE',
  };
}

export function buildFreightRow(day) {
  const staff = 'PERSONALE SOC. MERCITALIA RAIL';
  return { day, sector: 'Trasporto merci', staff, hours: '8 ORE: DALLE 10.00 ALLE 18.00' };
}

export function buildTaxiRow(day) {
  return {
    day,
    sector: 'Taxi',
    staff: 'ADDETTI AL SERVIZIO TAXI DI ROMA',
    hours: '14 ORE: DALLE 08.00 ALLE 22.00',
    region: 'Lazio',
    province: 'Roma',
  };
}

export function buildFerryRow(day) {
  const staff = 'PERSONALE MARITTIMO SOC. CARONTE & TOURIST';
  return { day, sector: 'Marittimo', staff, hours: '24 ORE', region: 'Sicilia' };
}

export const OPERATORS = {
  milan: ['ATM', 'Milano', 'Lombardia'],
  rome: ['ATAC', 'Roma', 'Lazio'],
  naples: ['ANM', 'Napoli', 'Campania'],
  turin: ['GTT', 'Torino', 'Piemonte'],
  florence: ['AUTOLINEE TOSCANE', 'Firenze', 'Toscana'],
  venice: ['ACTV', 'Venezia', 'Veneto'],
  bologna: ['TPER', 'Bologna', 'Emilia-Romagna'],
  genoa: ['AMT', 'Genova', 'Liguria'],
  palermo: ['AMAT', 'Palermo', 'Sicilia'],
  bari: ['AMTAB', 'Bari', 'Puglia'],
};
