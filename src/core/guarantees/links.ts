export const TRENITALIA_GUARANTEES_URL =
  'https://www.trenitalia.com/it/informazioni/treni-garantiti-incasodisciopero.html';
export const TRENORD_GUARANTEES_URL =
  'https://www.trenord.it/assistenza/informazioni-utili/in-caso-di-sciopero/';
/** Italo publishes a list for each strike and has no permanent page for them. */
export const ITALO_URL = 'https://www.italotreno.com/';
export const ENAC_GUARANTEES_URL =
  'https://www.enac.gov.it/trasporto-aereo/diritto-alla-mobilita/scioperi-nel-trasporto-aereo/prestazioni-minime-garantite/';
export const RAIL_STRIKE_RULES_URL =
  'https://cgsse.it/sites/default/files/2025-06/testo%20coordinato%20disciplina%20sciopero%20Ferrovie%20dello%20Stato_3.pdf';
