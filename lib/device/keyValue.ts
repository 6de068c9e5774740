import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './ports';

export const keyValue: KeyValueStore = AsyncStorage;
