import type { Href } from 'expo-router';

export const compareHref = (ids: string[]): Href => ({ pathname: '/compare', params: { ids: ids.join() } });
