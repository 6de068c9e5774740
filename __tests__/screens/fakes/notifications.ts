// expo-notifications on a device that has not granted permission and receives no push.

const addListener = () => ({ remove() {} });

export const addNotificationReceivedListener = addListener;
export const addNotificationResponseReceivedListener = addListener;
export const addPushTokenListener = addListener;
export const getLastNotificationResponse = () => null;
export const setNotificationHandler = () => undefined;
