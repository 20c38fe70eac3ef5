import {formatPickedDay, getPickerDates} from './picker-dates';

describe('picker dates', () => {
  it('includes the whole of the first and last local day', () => {
    expect(
      getPickerDates({
        day: '2027-01-08',
        minDay: '2027-01-01',
        maxDay: '2027-01-08',
      }),
    ).toEqual({
      value: new Date(2027, 0, 8, 12),
      minimumDate: new Date(2027, 0, 1),
      maximumDate: new Date(2027, 0, 8, 23, 59, 59, 999),
    });
  });

  it.each([0, 23])('formats local hour %i as the same day', hour => {
    expect(formatPickedDay(new Date(2027, 0, 8, hour))).toBe('2027-01-08');
  });
});
