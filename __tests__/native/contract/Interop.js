import {readModules} from './Kotlin';
import {textOf} from './Sources';

const PARAMETER =
  /^(Boolean|Double|String|ReadableArray|ReadableMap|Promise)\??$/;
const RESULT = /^(Boolean|Double|String|WritableArray|WritableMap)\??$/;

const BREACHES = {
  'takes a type that cannot cross': ({types}) =>
    types.some(type => !PARAMETER.test(type)),
  'returns a type that cannot cross': ({isSynchronous, returns = 'Unit'}) =>
    isSynchronous && !RESULT.test(returns),
  'is asynchronous but returns a value': method =>
    !method.isSynchronous && (method.hasExpressionBody || method.returns),
  'must end with its only Promise': ({isSynchronous, types}) =>
    !isSynchronous &&
    (types.at(-1) !== 'Promise' || types.slice(0, -1).includes('Promise')),
  'is overloaded': (method, methods) =>
    methods.find(({name}) => name === method.name) !== method,
};

/** What React Native's interop layer would refuse, or ignore, at run time. */
export const findInteropFaults = sources => {
  const reactPackage = textOf(sources, 'FeltbellPackage.kt');
  const checkModule = ({name, className, methods}) => [
    !reactPackage.includes(`${className}.NAME to ::${className},`) &&
      `${name} is not in the package`,
    ...methods.flatMap(method =>
      Object.entries(BREACHES)
        .filter(([, applies]) => applies(method, methods))
        .map(([breach]) => `${name}.${method.name} ${breach}`),
    ),
  ];
  return [
    ...readModules(sources).flatMap(checkModule),
    !reactPackage.includes('isTurboModule = false') &&
      'the modules are declared as turbo modules',
    !textOf(sources, 'SignalTask.kt').includes(
      'isAllowedInForeground = true',
    ) && 'the task cannot start while the app is open',
  ].filter(Boolean);
};
