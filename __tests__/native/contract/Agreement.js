import {readCalls} from './JavaScript';
import {readModules} from './Kotlin';
import {capture, textOf, textsOf} from './Sources';

const MAP_KEY = /"(\w+)" to /g;

const onlyIn = (side, kind, names, others) =>
  [...new Set(names)]
    .filter(name => !others.includes(name))
    .map(name => `${kind} ${name} is only in ${side}`);

const compare = (kind, javaScript, kotlin) => [
  ...onlyIn('JavaScript', kind, javaScript, kotlin),
  ...onlyIn('Kotlin', kind, kotlin, javaScript),
];

const compareCalls = (calls, modules) => [
  ...compare(
    'module',
    calls.map(call => call.receiver),
    modules.map(module => module.name),
  ),
  ...compare(
    'method',
    calls.map(call => `${call.receiver}.${call.method}/${call.values.length}`),
    modules.flatMap(module =>
      module.methods.map(({name, types}) => {
        const count = types.filter(type => type !== 'Promise').length;
        return `${module.name}.${name}/${count}`;
      }),
    ),
  ),
];

const compareNames = (sources, calls) => {
  const kotlin = textsOf(sources, '.kt');
  const namesGivenTo = callee =>
    calls
      .filter(({receiver, method}) => `${receiver}.${method}` === callee)
      .map(({values}) => values[0]);
  return [
    ...compare(
      'task',
      namesGivenTo('AppRegistry.registerHeadlessTask'),
      capture(kotlin, /taskKey = "(\w+)"/g),
    ),
    ...compare(
      'emitted event',
      namesGivenTo('DeviceEventEmitter.addListener'),
      capture(kotlin, /tellJavaScript\("(\w+)"\)/g),
    ),
    ...compare(
      'component',
      [JSON.parse(sources['app.json']).name],
      capture(kotlin, /getMainComponentName\(\): String = "(\w+)"/g),
    ),
  ];
};

const compareFields = sources => {
  const typeOf = name =>
    capture(
      textOf(sources, 'services/Device.js'),
      new RegExp(`@typedef {object} ${name}\\n(.*?)\\*/`, 'gs'),
    );
  const fieldsOf = name => capture(typeOf(name), /@property {.*} \[?(\w+)/g);
  const keysIn = file => capture(textOf(sources, file), MAP_KEY);
  const signals = capture(
    textsOf(sources, '.kt'),
    /(?:val signal = |signals\.add\()(.*)/g,
  );
  return [
    ...compare(
      'event field',
      fieldsOf('NotificationEvent'),
      keysIn('Event.kt'),
    ),
    ...compare('message field', fieldsOf('Message'), keysIn('ChatMessage.kt')),
    ...compare('signal field', fieldsOf('Signal'), capture(signals, MAP_KEY)),
  ];
};

const compareEnum = (sources, name, kotlinFile) => {
  const body = capture(
    textOf(sources, 'Constants.js'),
    new RegExp(`const ${name} = {(.*?)}`, 'gs'),
  );
  return compare(
    name,
    capture(body, /(\w+: '\w+)/g).map(pair => pair.replace(": '", '=')),
    capture(textOf(sources, kotlinFile), /(\w+\("\w+)/g).map(pair =>
      pair.replace('("', '='),
    ),
  );
};

/** Each name that one side of the bridge has and the other lacks. */
export const findDisagreements = sources => {
  const calls = readCalls(sources);
  return [
    ...compareCalls(
      calls.filter(call => call.isNative),
      readModules(sources),
    ),
    ...compareNames(sources, calls),
    ...compareFields(sources),
    ...compareEnum(sources, 'SIGNAL', 'SignalType.kt'),
    ...compareEnum(sources, 'REMOVAL', 'Removal.kt'),
    ...compareEnum(sources, 'OPENED', 'Opened.kt'),
  ];
};
