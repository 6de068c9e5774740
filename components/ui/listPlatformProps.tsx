/** FlatList overrides that only the web build needs. */
export const listPlatformProps = {};
