import {parseSync, traverse} from '@babel/core';
import {textsOf} from './Sources';

const PARSER = {
  configFile: false,
  babelrc: false,
  parserOpts: {plugins: ['jsx']},
};

/** Every `receiver.method(...)`. It is native if taken from NativeModules. */
export const readCalls = sources => {
  const calls = [];
  const CallExpression = ({node, scope}) => {
    const {object, property} = node.callee;
    if (object?.name) {
      const origin = scope.getBinding(object.name)?.path.node.init;
      calls.push({
        receiver: object.name,
        method: property.name,
        values: node.arguments.map(argument => argument.value),
        isNative: origin?.name === 'NativeModules',
      });
    }
  };
  textsOf(sources, '.js').forEach(text =>
    traverse(parseSync(text, PARSER), {CallExpression}),
  );
  return calls;
};
