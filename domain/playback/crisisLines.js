const SAMARITANS = { name: 'Samaritans', phoneNumber: '116 123' };

/** Keyed by ISO 3166-1 alpha-2 code. Confirm each number with its operator before a release. */
const CRISIS_LINES = new Map([
  ['AU', { name: 'Lifeline', phoneNumber: '13 11 14' }],
  ['BR', { name: 'Centro de Valorização da Vida', phoneNumber: '188' }],
  ['CA', { name: 'Suicide Crisis Helpline', phoneNumber: '988' }],
  ['DE', { name: 'TelefonSeelsorge', phoneNumber: '0800 1110111' }],
  ['ES', { name: 'Línea 024', phoneNumber: '024' }],
  ['FR', { name: 'Numéro national de prévention du suicide', phoneNumber: '3114' }],
  ['GB', SAMARITANS],
  ['IE', SAMARITANS],
  ['IN', { name: 'Tele MANAS', phoneNumber: '14416' }],
  ['JP', { name: 'よりそいホットライン', phoneNumber: '0120-279-338' }],
  ['MX', { name: 'Línea de la Vida', phoneNumber: '800 911 2000' }],
  ['NL', { name: '113 Zelfmoordpreventie', phoneNumber: '113' }],
  ['NZ', { name: 'Need to talk?', phoneNumber: '1737' }],
  ['SG', { name: 'Samaritans of Singapore', phoneNumber: '1767' }],
  ['TW', { name: '安心專線', phoneNumber: '1925' }],
  ['US', { name: 'Suicide & Crisis Lifeline', phoneNumber: '988' }],
  ['ZA', { name: 'SADAG Suicide Crisis Line', phoneNumber: '0800 567 567' }],
]);

export const HELPLINE_DIRECTORY_URL = 'https://findahelpline.com';

/** Returns { name, phoneNumber, url } for regionCode, or null for a null or unlisted region. */
export function getCrisisLine(regionCode) {
  const crisisLine = CRISIS_LINES.get(regionCode?.toUpperCase());
  if (!crisisLine) return null;
  return { ...crisisLine, url: `tel:${crisisLine.phoneNumber.replace(/\D/g, '')}` };
}
