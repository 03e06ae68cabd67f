import { beforeEach, jest } from '@jest/globals';
import { scenePage } from './stand-in-page';

jest.mock('react-native-webview', () => jest.requireActual('./stand-in-page'));

// Jest turns every bundled asset into the same number, with no file behind it.
jest.mock('@/platform/asset-bytes', () => ({ readAssetBase64: async () => '' }));

// The app uses neither, but the router's test library loads both, slowly.
jest.mock('react-native-gesture-handler/jestSetup', () => ({}));
jest.mock('react-native-reanimated', () => ({}));

beforeEach(scenePage.reset);
