import AsyncStorage from '@react-native-async-storage/async-storage';

// A full disk costs only the faster start, so it never fails the action that was being cached.
const warn = (error) => console.warn('The cache is not usable:', error);

/** One value kept on the device for one user. */
function cacheEntry(key) {
  return {
    async read(userId) {
      const entry = await AsyncStorage.getItem(key).then(JSON.parse).catch(warn);
      return entry && entry.userId === userId ? entry.value : null;
    },
    write: (userId, value) => AsyncStorage.setItem(key, JSON.stringify({ userId, value })).catch(warn),
    drop: () => AsyncStorage.removeItem(key).catch(warn),
  };
}

export const cachedUser = cacheEntry('hena.user');
export const cachedWall = cacheEntry('hena.wall');
