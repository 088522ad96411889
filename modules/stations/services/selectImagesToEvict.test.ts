import { MAX_UNPINNED_IMAGE_BYTES, selectImagesToEvict } from './selectImagesToEvict';

const IMAGES = ['old', 'recent', 'new'].map((fileName, savedAtMs) => ({
  fileName,
  savedAtMs,
  byteCount: MAX_UNPINNED_IMAGE_BYTES / 2,
}));

test('selects the oldest images beyond the limit', () => {
  expect(selectImagesToEvict(IMAGES, [])).toEqual(['old']);
});

test('neither selects nor counts a pinned image', () => {
  expect(selectImagesToEvict(IMAGES, ['old'])).toEqual([]);
});
