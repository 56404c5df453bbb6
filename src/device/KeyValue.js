import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('feltbell');

// The library gives its failures a `type` where native modules give a `code`.
const rethrow = error => {
  throw Object.assign(error, {code: error.type});
};

export const keyValue = {
  getMany: keys => storage.getMany(keys).catch(rethrow),
  setMany: entries => storage.setMany(entries).catch(rethrow),
};
