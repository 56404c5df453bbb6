import {createAsyncStorage} from '@react-native-async-storage/async-storage';

const storage = createAsyncStorage('feltbell');

export const keyValue = {
  getMany: keys => storage.getMany(keys),
  setMany: entries => storage.setMany(entries),
};
