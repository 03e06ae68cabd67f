import { answers } from './strings/answers';
import { common } from './strings/common';
import { compare } from './strings/compare';
import { entry } from './strings/entry';
import { flow } from './strings/flow';
import { map } from './strings/map';
import { saved } from './strings/saved';
import { scene } from './strings/scene';
import { services } from './strings/services';
import { settings } from './strings/settings';
import { share } from './strings/share';
import { venues } from './strings/venues';
import { view } from './strings/view';

export const NAMESPACES = {
  answers,
  common,
  compare,
  entry,
  flow,
  map,
  saved,
  scene,
  services,
  settings,
  share,
  venues,
  view,
};
