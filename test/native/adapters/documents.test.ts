import {NativeModules} from 'react-native';

import {phoneDocuments} from '@services/documents/documents.adapter';

const {ReactNativeFs, RNDocumentPicker} = NativeModules;

beforeEach(() => {
  jest.clearAllMocks();
  RNDocumentPicker.pick.mockResolvedValue([
    {uri: 'content://sample/1', name: 'sample.xls', size: 3},
  ]);
  RNDocumentPicker.keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/a%20b/copy'},
  ]);
  ReactNativeFs.readFile.mockResolvedValue('YWJj');
});

it('reads a temporary copy, and deletes it', async () => {
  expect(await phoneDocuments.pickDocument(3)).toEqual({
    status: 'picked',
    name: 'sample.xls',
    base64: 'YWJj',
  });
  expect(ReactNativeFs.unlink).toHaveBeenCalledWith('/cache/a b/copy');
});

it('does not copy a file above the limit', async () => {
  expect(await phoneDocuments.pickDocument(2)).toEqual({status: 'too_large'});
  expect(RNDocumentPicker.keepLocalCopy).not.toHaveBeenCalled();
});

it('reports a closed picker as cancelled', async () => {
  RNDocumentPicker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await phoneDocuments.pickDocument(3)).toEqual({status: 'cancelled'});
});
