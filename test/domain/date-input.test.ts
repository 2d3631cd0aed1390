import { parseDateInput } from '@/src/domain/date-input';

it.each(['7.2.2027', '07.02.2027', '7.02.27', '07/02/2027', ' 7. 2. 2027 ', '7,2,2027', '2027-02-07'])(
  'parses "%s" as 7 February 2027',
  (text) => {
    expect(parseDateInput(text)).toBe('2027-02-07');
  },
);

it.each(['31.2.2027', '29.2.2027', '7.13.2027', '7.2.', '7.2.202', '7.2.0202', 'soon', ''])(
  'returns null for "%s"',
  (text) => {
    expect(parseDateInput(text)).toBeNull();
  },
);
