import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationPermissionResponse,
} from 'expo-location';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';

const statusOf = ({ status }: LocationPermissionResponse): LocationPermission => status;

export const locationPermission = () => getForegroundPermissionsAsync().then(statusOf);

export const requestLocationPermission = () => requestForegroundPermissionsAsync().then(statusOf);
