import { Image } from 'expo-image';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { SERVER_URL } from '../services/serverUrl';

/**
 * An API photo, its small variant with `thumb`. Links expire, so `onExpired` is called once for a photo that fails to
 * load, and should fetch the photo's owner again. Other people's photos are never written to the disk.
 */
export default function Photo({ photo, thumb, label = '', onExpired, style, ...props }) {
  const failedId = useRef(null);
  const path = thumb ? photo.thumb_url : photo.url;
  return (
    <Image
      source={{ uri: SERVER_URL + path, cacheKey: thumb ? `${photo.id}.thumb` : photo.id }}
      placeholder={{ blurhash: photo.blurhash }}
      placeholderContentFit="cover"
      recyclingKey={photo.id}
      cachePolicy="memory"
      alt={label}
      accessibilityLabel={label}
      onLoad={() => {
        failedId.current = null;
      }}
      onError={() => {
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
