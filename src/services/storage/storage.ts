import {createAsyncStorage} from '@react-native-async-storage/async-storage';

/** The app's key-value store. It is not encrypted, so it never holds a secret. */
export const appStorage = createAsyncStorage('khidki');
