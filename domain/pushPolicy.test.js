import fc from 'fast-check';
import { isFocusActive, isInQuietHours } from './pushPolicy.js';

const BERLIN_NIGHT = { quietStart: '22:00', quietEnd: '07:00', timezone: 'Europe/Berlin' };

describe('isInQuietHours', () => {
  test.each([
    ['2027-01-11T20:59Z', false],
    ['2027-01-11T21:00Z', true],
    ['2027-01-11T23:00Z', true],
    ['2027-01-11T23:30Z', true],
    ['2027-01-12T06:00Z', false],
  ])('22:00–07:00 in Berlin at %s is %s', (instant, expected) => {
    expect(isInQuietHours(BERLIN_NIGHT, new Date(instant))).toBe(expected);
  });

  test.each([
    ['2027-01-11T06:29Z', false],
    ['2027-01-11T06:30Z', true],
    ['2027-01-11T07:30Z', false],
  ])('12:00–13:00 in Kolkata at %s is %s', (instant, expected) => {
    const profile = { quietStart: '12:00', quietEnd: '13:00', timezone: 'Asia/Kolkata' };

    expect(isInQuietHours(profile, new Date(instant))).toBe(expected);
  });

  test('follows daylight saving time', () => {
    expect(isInQuietHours(BERLIN_NIGHT, new Date('2027-07-11T20:00Z'))).toBe(true);
  });

  test.each([
    ['22:00', '22:00'],
    ['22:00', null],
    [null, null],
  ])('start %s and end %s mean no quiet hours', (quietStart, quietEnd) => {
    expect(
      isInQuietHours({ quietStart, quietEnd, timezone: 'UTC' }, new Date('2027-01-11T22:00Z')),
    ).toBe(false);
  });

  test('treats an unknown timezone as UTC', () => {
    expect(
      isInQuietHours({ ...BERLIN_NIGHT, timezone: 'Mars/Olympus' }, new Date('2027-01-12T06:30Z')),
    ).toBe(true);
  });

  test('a range and its reverse cover each instant exactly once', () => {
    const instants = fc.date({
      min: new Date('2020-01-01'),
      max: new Date('2040-01-01'),
      noInvalidDate: true,
    });
    const times = instants.map((instant) => instant.toISOString().slice(11, 16));
    const timezones = fc.constantFrom(
      'UTC',
      'America/Los_Angeles',
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
    );

    fc.assert(
      fc.property(times, times, timezones, instants, (firstTime, secondTime, timezone, instant) => {
        fc.pre(firstTime !== secondTime);
        expect(
          isInQuietHours({ quietStart: firstTime, quietEnd: secondTime, timezone }, instant),
        ).toBe(!isInQuietHours({ quietStart: secondTime, quietEnd: firstTime, timezone }, instant));
      }),
      { seed: 4 },
    );
  });
});

describe('isFocusActive', () => {
  test.each([
    [true, '2027-01-11T12:00Z', true],
    [false, '2027-01-11T23:00Z', true],
    [false, '2027-01-11T12:00Z', false],
  ])('with focusOn %s at %s is %s', (focusOn, instant, expected) => {
    expect(isFocusActive({ ...BERLIN_NIGHT, focusOn }, new Date(instant))).toBe(expected);
  });
});
