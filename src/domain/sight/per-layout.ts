import type { House } from '../venue/house';
import type { Layout } from '../venue/model';

/** Builds once for each layout, so `build` must not read the stage set-up. */
export function perLayout<Value extends object>(build: (house: House) => Value): (house: House) => Value {
  const values = new WeakMap<Layout, Value>();
  return (house) => {
    let value = values.get(house.layout);
    if (!value) {
      value = build(house);
      values.set(house.layout, value);
    }
    return value;
  };
}
