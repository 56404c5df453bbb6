import {capture, textsOf} from './Sources';

const METHOD =
  /@ReactMethod(\(.*?\))?\s+fun (\w+)\(([^)]*)\)(?:: ([\w<>?]+))?\s*([={])/g;

const readMethod = ([, options = '', name, parameters, returns, body]) => ({
  name,
  returns,
  types: capture(parameters, /\w+: ([\w<>?]+)/g),
  isSynchronous: options.includes('isBlockingSynchronousMethod = true'),
  hasExpressionBody: body === '=',
});

/** Reads by pattern, and so relies on the layout that ktlint enforces. */
export const readModules = sources =>
  textsOf(sources, '.kt')
    .filter(text => text.includes('ReactContextBaseJavaModule('))
    .map(text => ({
      name: capture(text, /const val NAME = "(\w+)"/g)[0],
      className: capture(text, /^class (\w+)/gm)[0],
      methods: [...text.matchAll(METHOD)].map(readMethod),
    }));

const TOP_LEVEL =
  /^(?:public |abstract |open |data |enum |annotation )*(?:fun interface|class|interface|object|fun|val) (?:\w+\.)?(\w+)/gm;

/** The qualified names that a Kotlin or Java file offers for import. */
export const readDeclarations = text => {
  const [packageName] = capture(text, /^package ([\w.]+)/gm);
  return capture(text, TOP_LEVEL).map(name => `${packageName}.${name}`);
};
