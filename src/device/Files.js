import {NativeModules} from 'react-native';

const {FeltbellFiles} = NativeModules;

export const files = {
  saveText: (name, text) => FeltbellFiles.saveText(name, text),
  openText: maxBytes => FeltbellFiles.openText(maxBytes),
};
