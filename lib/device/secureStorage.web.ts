// A browser has no keychain, so the login lies in the site's own storage.
export { default as secureStorage } from '@react-native-async-storage/async-storage';
