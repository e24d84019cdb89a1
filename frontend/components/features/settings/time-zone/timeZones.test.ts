import { formatTimeZoneName, searchTimeZones } from './timeZones';

const timeZones = [
  { name: 'Pacific/Auckland', country: 'New Zealand', region: 'most of New Zealand' },
  { name: 'America/New_York', country: 'United States', region: 'Eastern (most areas)' },
  { name: 'America/Sao_Paulo', country: 'Brazil', region: '' },
  { name: 'Europe/London', country: 'Britain (UK)', region: '' },
];

it.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['UTC', 'UTC'],
  ['Etc/GMT-4', 'UTC+4'],
  ['Etc/GMT+8', 'UTC−8'],
])('formats %s as %s', (name, expectedLabel) => {
  expect(formatTimeZoneName(name)).toBe(expectedLabel);
});

it.each([
  [' NEW  york ', ['America/New_York']],
  ['America/New_York', ['America/New_York']],
  ['eastern', ['America/New_York']],
  ['São Paulo', ['America/Sao_Paulo']],
  ['uk', ['Europe/London']],
  ['united kingdom', ['Europe/London']],
  ['new', ['America/New_York', 'Pacific/Auckland']],
  ['', ['Pacific/Auckland', 'Europe/London', 'America/New_York', 'America/Sao_Paulo']],
  ['Atlantis', []],
])('searches for %j', (searchText, expectedNames) => {
  expect(searchTimeZones(timeZones, searchText).map(({ name }) => name)).toEqual(expectedNames);
});
