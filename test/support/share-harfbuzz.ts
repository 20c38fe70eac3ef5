// The real library, as `node-environment.cjs` loaded it.
jest.doMock('harfbuzzjs', () => globalThis.workerHarfBuzz);
