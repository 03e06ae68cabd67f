import { expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareImage } from './share-image';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const dataUrlOf = (content: string) => `data:image/png;base64,${btoa(content)}`;

test('each image replaces the last in the cache, and goes to the system sheet as a PNG', async () => {
  await shareImage(dataUrlOf('the first, longer image'));
  await shareImage(dataUrlOf('the second'));

  const [uri, options] = jest.mocked(shareAsync).mock.calls[1];
  expect(options).toEqual({ mimeType: 'image/png', UTI: 'public.png' });
  expect(await new File(uri).text()).toBe('the second');
  expect(Paths.cache.list()).toHaveLength(1);
});
