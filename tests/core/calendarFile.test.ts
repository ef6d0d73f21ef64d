import ICAL from 'ical.js';
import { calendarFile } from '../../src/services/core/calendar/calendarFile';

const place = `${'مسجد النور; '.repeat(8)}a\\b, c`;
const event = {
  id: 'sehri-1',
  at: Date.parse('2027-02-08T05:48Z'),
  title: 'Sehri\r\nEND:VEVENT',
  place,
  notes: ['One', 'Two'],
  alertMinutesBefore: 30,
};
const readBack = (file) =>
  new ICAL.Component(ICAL.parse(file))
    .getAllSubcomponents('vevent')
    .map((part) => new ICAL.Event(part));

test('another parser reads the instant, the alert and the text as they were given', () => {
  const file = calendarFile('Ramadan', [event], 0);
  const [read, ...others] = readBack(file);
  expect(others).toEqual([]);
  expect(read.startDate.toJSDate().toISOString()).toBe('2027-02-08T05:48:00.000Z');
  expect([read.summary, read.location, read.description]).toEqual([
    'Sehri END:VEVENT',
    place,
    'One\nTwo',
  ]);
  expect(
    read.component.getFirstSubcomponent('valarm').getFirstPropertyValue('trigger').toSeconds(),
  ).toBe(-1800);
  expect(
    Math.max(...file.split('\r\n').map((line) => Buffer.byteLength(line))),
  ).toBeLessThanOrEqual(75);
});

test('a later file replaces the event', () => {
  const [first, second] = ['2027-01-05', '2027-01-06'].map(
    (day) => readBack(calendarFile('Ramadan', [event], Date.parse(day)))[0],
  );
  expect(second.uid).toBe(first.uid);
  expect(second.sequence).toBeGreaterThan(first.sequence);
});
