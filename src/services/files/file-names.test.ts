import {findUnusedPath, sanitizeFileName} from './file-names';

describe('sanitizeFileName', () => {
  it.each([
    ['receipt-K7Q2.png', 'receipt-K7Q2.png'],
    ['KHD/2027/0042.pdf', 'KHD-2027-0042.pdf'],
    ['slip #4 10:30.png', 'slip-4-10-30.png'],
  ])('converts %s to %s', (name, expected) => {
    expect(sanitizeFileName(name)).toBe(expected);
  });
});

describe('findUnusedPath', () => {
  it.each([
    [[], '/out/a.b.csv'],
    [['/out/a.b.csv'], '/out/a.b-2.csv'],
    [['/out/a.b.csv', '/out/a.b-2.csv'], '/out/a.b-3.csv'],
  ])('given %j returns %s', async (existingPaths, expected) => {
    const pathExists = async path => existingPaths.includes(path);
    expect(await findUnusedPath('/out', 'a.b.csv', pathExists)).toBe(expected);
  });
});
