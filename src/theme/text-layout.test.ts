import {getTextLayout} from './text-layout';

test.each([
  ['en', 320, 1, 4],
  ['en', 320, 1.3, 3],
  ['ml', 360, 1, 3],
  ['ml', 320, 1.3, 2],
])(
  '%s at width %d and font scale %d has %d tile columns',
  (language, width, fontScale, expectedCount) => {
    expect(getTextLayout({width, fontScale}, language).tileColumnCount).toBe(
      expectedCount,
    );
  },
);

test.each([
  ['en', 320, 1, false],
  ['en', 360, 1.3, true],
  ['ta', 360, 1, false],
  ['ta', 320, 1, true],
])(
  '%s at width %d and font scale %d has isStacked %s',
  (language, width, fontScale, expected) => {
    expect(getTextLayout({width, fontScale}, language).isStacked).toBe(
      expected,
    );
  },
);

test.each([
  ['ta', 320, 1, false],
  ['ta', 360, 1.3, true],
  ['en', 320, 1.3, false],
])(
  '%s at width %d and font scale %d has isCramped %s',
  (language, width, fontScale, expected) => {
    expect(getTextLayout({width, fontScale}, language).isCramped).toBe(
      expected,
    );
  },
);
