import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SERVER_URL } from '../services/serverUrl';

/**
 * An API photo, its small variant with `thumb`. Links expire, so `onExpired` is called once for a photo that fails to
 * load, and should fetch the photo's owner again. Other people's photos are never written to the disk.
 */
export default function Photo({ photo, thumb, label = '', onExpired, style, ...props }) {
  const failedId = useRef(null);
  const [loaded, setLoaded] = useState(null);
  const cacheKey = thumb ? `${photo.id}.thumb` : photo.id;
  // A browser would download the same picture again for every new link to it.
  const path = loaded?.cacheKey === cacheKey ? loaded.path : photo[thumb ? 'thumb_url' : 'url'];
  return (
    <Image
      source={{ uri: SERVER_URL + path, cacheKey }}
      placeholder={{ blurhash: photo.blurhash }}
      placeholderContentFit="cover"
      recyclingKey={photo.id}
      cachePolicy="memory"
      accessibilityLabel={label}
      onLoad={() => {
        failedId.current = null;
        if (loaded?.path !== path) setLoaded({ cacheKey, path });
      }}
      onError={() => {
        setLoaded(null);
        if (failedId.current === photo.id) return;
        failedId.current = photo.id;
        onExpired?.();
      }}
      style={[styles.photo, style]}
      {...props}
    />
  );
}

// In a browser an image would swallow the drag that swipes its card.
const styles = StyleSheet.create({ photo: { pointerEvents: 'none' } });
