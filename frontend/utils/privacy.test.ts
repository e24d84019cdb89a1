import { findPiiMatches } from './privacy';

describe('findPiiMatches', () => {
  it.each([
    '5551234567',
    '1234567',
    '555-1234',
    '555-123-4567',
    '555.123.4567',
    '555 123 4567',
    '555 - 123 - 4567',
    '555–123–4567',
    '555/123-4567',
    '(555) 123-4567',
    '(555)123-4567',
    '1-800-555-0199',
    '+1 (555) 123-4567',
    '+15551234567',
    '(020) 7946 0018',
    '020 7946 0018',
    '07700 900123',
    '07700 900 123',
    '0161-496-0000',
    '+44 7700 900123',
    '+44 (0)20 7946 0018',
    '(+44) 7700 900123',
    '06.12.34.56.78',
    '5 5 5 1 2 3 4',
    '555−123−4567',
    '555·123·4567',
    '٥٥٥١٢٣٤٥٦٧',
    '५५५ १२३ ४५६७',
  ])('finds the phone number %s', (text) => {
    expect(findPiiMatches(`Call Mum on ${text}, then wait`)).toEqual([{ kind: 'phone', text }]);
  });

  it.each([
    'sam@example.com',
    'Sam.Lee+school@mail.example.co.uk',
    'SAM@EXAMPLE.ORG',
    'sam@gmail',
    'sam1234567@example.com',
    'josé@example.com',
    'sam@123mail.org',
    'sam @ example.com',
    'sam(at)example.com',
    'sam [at] example [dot] com',
    'sam at example dot com',
    'sam at example dot co dot uk',
    'sam at gmail.com',
  ])('finds the email address %s', (text) => {
    expect(findPiiMatches(`Write to ${text}. Then wait`)).toEqual([{ kind: 'email', text }]);
  });

  it.each([
    '123 Main Street',
    '123 main st',
    '123 MAIN ST',
    '1600 Pennsylvania Ave',
    '350 5th Avenue',
    '42 W. 34th St',
    '9 Martin Luther King Blvd',
    '742 Evergreen Terrace',
    '221B Baker Street',
    '10 downing street',
    '14, Station Road',
    '4 Privet Drive',
    '4 privet drive',
    '7 St. John’s Close',
    '3 The Green',
    '12 oak way',
    'Baker Street',
    'maple avenue',
    'SW1A 1AA',
    'sw1a1aa',
    'M1 1AE',
    'IL 62704',
    'CA 90210-1234',
    'Illinois 62704',
    'PO Box 123',
    'P.O. Box 9',
    'Apt 4B',
    'apartment #12',
    'flat 2a',
  ])('finds the address %s', (text) => {
    expect(findPiiMatches(`Walk to ${text} after lunch`)).toEqual([{ kind: 'address', text }]);
  });

  it.each([
    ['our address is on the fridge', 'address'],
    ['she lives at Rose Cottage', 'lives at'],
    ['say the postcode', 'postcode'],
    ['zip code 62704', 'zip code'],
    ['18 willow close, then ring the bell', '18 willow close'],
  ])('finds the address words in "%s"', (text, expectedText) => {
    expect(findPiiMatches(text)).toEqual([{ kind: 'address', text: expectedText }]);
  });

  it.each([
    '',
    'wash face and get dressed in the morning',
    'leave at 7:30',
    'bath 7:30-8:00',
    'bath 19.30 - 20.00',
    'alarms at 7:00 7:15 7:30 7:45',
    'school 0830-1500',
    'school year 2026-2027',
    'dentist on 12/01/2027',
    'trip on 2027-01-12 10:30',
    '1. wash 2. dry',
    '1) wash 2) dry 3) dress 4) eat 5) brush 6) pack 7) go',
    '1 wash 2 dry 3 close the door',
    'count 1 2 3 4 5 6 7 8 9 10',
    'count down 10-9-8-7-6-5-4',
    'count 10 20 30 40',
    'Walk 10000 steps',
    'read pages 100-120',
    'add 1 1/2 cups',
    'cross the street',
    'Cross The Street',
    'Cross Road',
    'wait 5 minutes by the road',
    'walk 2 blocks down the street',
    'look 2 times before crossing road',
    'at 8 cross street',
    'stop at busy road',
    'practice road safety',
    'ride in bike lane',
    'watch Sesame Street',
    'a 10 minute drive',
    '1 wash 2 dry 3 dog walk',
    'at 7 morning walk',
    'at 8 quick drive to school',
    'put 2 shoes in the right place',
    'put 2 socks close together',
    'at 7 wash face close the door',
    'go to the tennis court',
    'see Dr at 3',
    'lie flat 10 seconds',
    'zip up coat',
    'address the envelope',
    'he lives at home',
    'bath @ 7pm',
    'bath@7.30pm',
    'dinner @ home. Then bed',
    'look at the dot',
    'look at abcya.com',
    'call 911',
    'take vitamin B12',
    'play PS5 30 mins',
    '顔を洗う 🧼',
  ])('finds nothing in "%s"', (text) => {
    expect(findPiiMatches(text)).toEqual([]);
  });

  it('finds a phone number that follows a time', () => {
    expect(findPiiMatches('at 7:30 555-123-4567')).toEqual([{ kind: 'phone', text: '555-123-4567' }]);
  });

  it('finds full-width digits', () => {
    expect(findPiiMatches('５５５１２３４５６７')).toEqual([{ kind: 'phone', text: '5551234567' }]);
  });

  it('finds a pasted number that contains zero-width characters', () => {
    expect(findPiiMatches('555\u200b123\u200e4567')).toEqual([{ kind: 'phone', text: '5551234567' }]);
  });

  it('lists several matches in the order of the text', () => {
    expect(findPiiMatches('Ring 555-1234 from 12 Oak Road or mail sam@example.com')).toEqual([
      { kind: 'phone', text: '555-1234' },
      { kind: 'address', text: '12 Oak Road' },
      { kind: 'email', text: 'sam@example.com' },
    ]);
  });
});
