import {createMMKV} from 'react-native-mmkv';

import type {KeyValueStorage} from '../DeviceServices';

/** AppDelegate.swift and data_extraction_rules.xml keep MMKV's default directory out of backups. */
export function createStorage(id: string): KeyValueStorage {
  const mmkv = createMMKV({id});
  return {
    getString: key => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
    remove: key => {
      mmkv.remove(key);
    },
    getAllKeys: () => mmkv.getAllKeys(),
  };
}
