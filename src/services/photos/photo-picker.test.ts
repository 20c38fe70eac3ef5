import {createPhotoPicker} from './photo-picker';

const pickWithResponse = response =>
  createPhotoPicker(async () => response).pickPhoto('camera');

describe('pickPhoto', () => {
  it.each([
    ['/9j/4AAQSkZJRg', 'image/jpg', 'image/jpeg'],
    ['/9j/4AAQSkZJRg', 'image/webp', 'image/jpeg'],
    ['iVBORw0KGgoAAA', undefined, 'image/png'],
  ])(
    'detects the type of %s, reported as %s',
    async (base64, type, mimeType) => {
      expect(await pickWithResponse({assets: [{base64, type}]})).toEqual({
        status: 'picked',
        photo: {mimeType, base64},
      });
    },
  );

  it.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'denied'],
    [{errorCode: 'camera_unavailable'}, 'unavailable'],
    [{assets: [{base64: null}]}, 'unavailable'],
  ])('maps %j to %s', async (response, status) => {
    expect(await pickWithResponse(response)).toEqual({status});
  });

  it('reports a launcher exception as unavailable', async () => {
    const picker = createPhotoPicker(() =>
      Promise.reject(new Error('no activity')),
    );
    expect(await picker.pickPhoto('gallery')).toEqual({status: 'unavailable'});
  });
});
