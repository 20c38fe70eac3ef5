import fc from 'fast-check';

import {MAX_CAPTURE_LENGTH, readCapture} from './capture';

const RESPONSE = '<Resp errCode="0" errInfo="Success" qScore="72"/>';
const BLOCKS =
  '<Skey ci="20280813">c2tleQ==</Skey><Hmac>aG1hYw==</Hmac><Data type="X">ZGF0YQ==</Data>';
const CAPTURE = `<PidData>${RESPONSE}${BLOCKS}</PidData>`;

describe('readCapture', () => {
  it.each([
    ['no declaration', CAPTURE],
    [
      'a declaration',
      `<?xml version="1.0" encoding="UTF-8" standalone="yes"?>${CAPTURE}`,
    ],
    ['a byte order mark', `\uFEFF<?xml version="1.0"?>${CAPTURE}`],
    [
      'white space',
      `\r\n <?xml version="1.0"?>${CAPTURE.replaceAll('><', '>\r\n  <')}\n`,
    ],
    ['Resp last', `<PidData>${BLOCKS}${RESPONSE}</PidData>`],
    [
      'root attributes',
      CAPTURE.replace('<PidData>', '<PidData xmlns:xsi="urn:xsi" ver="2.0">'),
    ],
    [
      'reordered, padded attributes',
      CAPTURE.replace(
        RESPONSE,
        "<Resp qScore=' 72 ' errInfo='' errCode=' 0'></Resp>",
      ),
    ],
  ])('accepts a capture with %s', (_variant, xml) => {
    expect(readCapture(xml)).toEqual({ok: true, code: '0', quality: 72});
  });

  it.each(['', 'qScore=""', 'qScore="-1"', 'qScore="NA"'])(
    'reads %j as a missing score',
    attribute => {
      expect(readCapture(CAPTURE.replace('qScore="72"', attribute))).toEqual({
        ok: true,
        code: '0',
        quality: null,
      });
    },
  );

  it.each(['700', '-1509', 'DNR'])('rejects and reports errCode %s', code => {
    expect(
      readCapture(CAPTURE.replace('errCode="0"', `errCode="${code}"`)),
    ).toMatchObject({ok: false, code});
  });

  it.each([
    ['Skey', 'c2tleQ=='],
    ['Hmac', 'aG1hYw=='],
    ['Data', 'ZGF0YQ=='],
  ])('rejects a blank %s', (_element, content) => {
    expect(readCapture(CAPTURE.replace(content, ' ')).ok).toBe(false);
  });

  it.each([
    ['empty', ''],
    ['truncated', CAPTURE.slice(0, -4)],
    ['unrelated', '<RDService status="READY"/>'],
    ['oversized', CAPTURE.replace('ZGF0YQ==', 'A'.repeat(MAX_CAPTURE_LENGTH))],
  ])('reads nothing from %s input', (_kind, xml) => {
    expect(readCapture(xml)).toEqual({ok: false, code: null, quality: null});
  });

  it('rejects arbitrary text', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), text => {
        expect(readCapture(text).ok).toBe(false);
      }),
    );
  });

  it('accepts a corrupted capture only if its errCode is still 0', () => {
    const insertion = fc.oneof(
      fc.string(),
      fc.constantFrom(
        '<!DOCTYPE a [<!ENTITY b "c">]>',
        '<![CDATA[',
        '<!--',
        '<__proto__/>',
        '&#0;',
        RESPONSE,
      ),
    );
    fc.assert(
      fc.property(
        fc.nat(CAPTURE.length),
        fc.nat(20),
        insertion,
        (index, deleteCount, text) => {
          const {ok, code} = readCapture(
            CAPTURE.slice(0, index) + text + CAPTURE.slice(index + deleteCount),
          );
          expect(!ok || code === '0').toBe(true);
        },
      ),
      {numRuns: 2000},
    );
  });
});
