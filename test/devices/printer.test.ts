import fc from 'fast-check';

import {decodeSlip} from '@dev/devices/decode-slip';
import {standInPrinter} from '@dev/devices/stand-in-printer';
import {addPeripherals, standInRadio} from '@dev/devices/stand-in-radio';
import {setSwitch} from '@dev/devices/switches';
import {encodeSlip} from '@services/printer/encode-slip';
import {
  needsPictureSlip,
  toPrintableText,
} from '@services/printer/printable-text';
import {PRINTER_PROFILES, printSlip} from '@services/printer/printer';

import {
  getLastDeviceEvent,
  getProblem,
  runToCompletion,
  setUpDevices,
} from './device-test';

const RECEIPT = {
  shopName: 'Sample Store',
  title: 'Micro ATM',
  amount: '₹1,000',
  status: {value: 'failed', label: 'Failed'},
  sections: [
    [
      {label: 'Card', value: 'XXXX 4321'},
      {label: 'Bill system reference', value: 'SAMPLE1234567890'},
    ],
  ],
  notes: ['If your account was debited, your bank must refund it.'],
  footer: 'Served with Khidki',
};

setUpDevices();

const renderLines = overrides =>
  decodeSlip(encodeSlip({...RECEIPT, ...overrides}));

const printOn = peripheral =>
  printSlip(
    addPeripherals(standInRadio, [peripheral]),
    peripheral.id,
    encodeSlip(RECEIPT),
  );

describe('encodeSlip', () => {
  test('lays a receipt out in 32 columns', () => {
    expect(renderLines().filter(Boolean)).toEqual([
      '          Sample Store',
      '           Micro ATM',
      '            Rs.1,000',
      '             FAILED',
      '--------------------------------',
      'Card                   XXXX 4321',
      'Bill system reference',
      '                SAMPLE1234567890',
      '--------------------------------',
      'If your account was debited,',
      'your bank must refund it.',
      '       Served with Khidki',
    ]);
  });

  test('prints cut and cash-drawer commands in a name as text', () => {
    const lines = renderLines({shopName: 'A\x1dV\x00B\x1bp\x00C\nD'});
    expect(lines[1].trim()).toBe('A V B p C D');
  });

  test('any text gives only known commands and lines of at most 32 columns', () => {
    const text = fc.oneof(
      fc.string({unit: 'binary', maxLength: 120, size: 'max'}),
      fc.string({unit: 'binary-ascii', maxLength: 120, size: 'max'}),
      fc.stringMatching(/^[ऀ-ൿ ₹]{0,120}$/u, {size: 'max'}),
    );
    const receipts = fc.record({
      shopName: text,
      amount: text,
      sections: fc.tuple(
        fc.array(fc.record({label: text, value: text}), {maxLength: 3}),
      ),
      notes: fc.array(text, {maxLength: 2}),
    });
    fc.assert(
      fc.property(receipts, receipt =>
        renderLines(receipt).every(line => line.length <= 32),
      ),
    );
  });

  test('a reference of any length is printed whole', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^[A-Za-z0-9-]{1,120}$/, {size: 'max'}),
        value => {
          const lines = renderLines({
            sections: [[{label: 'Reference', value}]],
          });
          expect(lines.join('').replaceAll(' ', '')).toContain(
            `Reference${value}`,
          );
        },
      ),
    );
  });

  test('works without structuredClone and TextDecoder, as on Hermes', async () => {
    const expected = encodeSlip(RECEIPT);
    const nativeGlobals = {structuredClone, TextDecoder};
    delete globalThis.structuredClone;
    delete globalThis.TextDecoder;
    try {
      await jest.isolateModulesAsync(async () => {
        const isolated = await import('@services/printer/encode-slip');
        expect(isolated.encodeSlip(RECEIPT)).toEqual(expected);
      });
    } finally {
      Object.assign(globalThis, nativeGlobals);
    }
  });
});

test('toPrintableText converts accents and symbols to ASCII', () => {
  expect(toPrintableText('Café ’24 – 🙏 ₹5')).toBe("Cafe '24 - Rs.5");
});

test.each([
  ['Café ’24 – 🙏 ₹5', false],
  ['शर्मा किराना', true],
  ['முருகன் செல்வம்', true],
  ['সুব্রত দাস', true],
  ['കൃഷ്ണൻ', true],
  ['دکان', true],
])('needsPictureSlip with the name %s is %s', (value, expected) => {
  const sections = [[{label: 'Customer', value}]];
  expect(needsPictureSlip({...RECEIPT, sections})).toBe(expected);
});

test('a receipt with a mark needs a picture slip', () => {
  const mark = {label: 'Sample mark', png_base64: '', aspect_ratio: 2};
  expect(needsPictureSlip({...RECEIPT, mark})).toBe(true);
});

describe('printSlip', () => {
  test.each(PRINTER_PROFILES)(
    'prints through service $serviceUuid',
    async profile => {
      await runToCompletion(printOn({...standInPrinter, profile}));
      expect(getLastDeviceEvent()).toBe(renderLines().join('\n').trimEnd());
    },
  );

  test.each([
    ['switched_off', 'connect_failed'],
    ['disconnects_while_printing', 'disconnected'],
  ])('printer state %s rejects with %s', async (state, expected) => {
    setSwitch('printer', state);
    expect(await getProblem(printOn(standInPrinter))).toBe(expected);
  });
});
