import * as v from 'valibot';
import {migrateValue, VALUES_FORMAT} from './Migrations';
import {DISPOSABLE, FRESH_VALUES, SHAPES} from './Shapes';

const NAMES = Object.keys(SHAPES);
const WRAPPER = v.looseObject({
  format: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

const keyOf = name => `feltbell.${name}`;

const decode = (name, json) => {
  if (json === null) {
    return {name, value: FRESH_VALUES[name]};
  }
  try {
    const {format, value} = v.parse(WRAPPER, JSON.parse(json));
    return format > VALUES_FORMAT
      ? {name, isNewer: true}
      : {name, value: v.parse(SHAPES[name], migrateValue(name, value, format))};
  } catch {
    return {name};
  }
};

/** Reads every value at once. `unreadable` names the rules not in `values`. */
export const readValues = async keyValue => {
  const stored = await keyValue.getMany(NAMES.map(keyOf));
  const results = NAMES.map(name => decode(name, stored[keyOf(name)] ?? null));
  return {
    values: Object.fromEntries(
      results.filter(({value}) => value).map(({name, value}) => [name, value]),
    ),
    unreadable: results
      .filter(({name, value}) => !value && !DISPOSABLE.includes(name))
      .map(({name}) => name),
    isNewer: results.some(result => result.isNewer),
    hasSettings: typeof stored[keyOf('settings')] === 'string',
  };
};

export const writeValues = (keyValue, values) =>
  keyValue.setMany(
    Object.fromEntries(
      Object.entries(values).map(([name, value]) => [
        keyOf(name),
        JSON.stringify({format: VALUES_FORMAT, value}),
      ]),
    ),
  );
