import { beforeEach, jest } from '@jest/globals';
import { scenePage } from './stand-in-page';

jest.mock('react-native-webview', () => jest.requireActual('./stand-in-page'));

beforeEach(scenePage.reset);
