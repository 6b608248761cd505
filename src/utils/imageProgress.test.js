import { RECORD_IMAGE_LIMITS } from '../../domain/images.js';
import { describeImageProgress } from './imageProgress.js';

test('the encoding steps are numbered in the order that the variants are encoded', () => {
  const steps = ['decode', ...Object.keys(RECORD_IMAGE_LIMITS)];

  expect(steps.map((step) => describeImageProgress(step).stepNumber)).toEqual([1, 2, 3]);
});

test('the transfer step states the size of both variants', () => {
  const image = { fullSize: 'a'.repeat(612_000), thumbnail: 'a'.repeat(27_400) };

  expect(describeImageProgress('transfer', image)).toEqual({
    message: 'Uploading 640 KB…',
    stepNumber: 2,
    stepCount: 2,
  });
});
