import {NativeModules} from 'react-native';
import {readModules} from './contract/Kotlin';
import {readSources} from './contract/Sources';

const ACCEPTS = {
  Boolean: value => typeof value === 'boolean',
  Double: value => typeof value === 'number',
  String: value => typeof value === 'string',
  ReadableArray: Array.isArray,
};

const fits = (type, value) =>
  (type.endsWith('?') && value === null) ||
  ACCEPTS[type.replace('?', '')](value);

const bridge = ({name, types, isSynchronous}, script) => {
  const parameters = types.filter(type => type !== 'Promise');
  const call = (...values) => {
    if (
      values.length !== parameters.length ||
      !parameters.every((type, index) => fits(type, values[index]))
    ) {
      throw new TypeError(`${name} takes (${parameters.join(', ')})`);
    }
    return script[name](...values);
  };
  return jest.fn(isSynchronous ? call : async (...values) => call(...values));
};

/**
 * Fills NativeModules with the modules that the Kotlin declares. Each method
 * checks its arguments against the Kotlin signature, then runs its namesake in
 * `script`.
 */
export const installModules = script =>
  readModules(readSources()).forEach(({name, methods}) => {
    NativeModules[name] = Object.fromEntries(
      methods.map(method => [method.name, bridge(method, script)]),
    );
  });

/** AsyncStorage's native module, over a KeyValue stand-in. */
export const installStorage = keyValue => {
  NativeModules.RNAsyncStorage = {
    getValues: async (database, keys) =>
      Object.entries(await keyValue.getMany(keys)).map(([key, value]) => ({
        key,
        value,
      })),
    setValues: async (database, entries) =>
      keyValue.setMany(
        Object.fromEntries(entries.map(({key, value}) => [key, value])),
      ),
  };
};
