import { LegendList } from '@legendapp/list/react-native';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { memo, useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../../constants/look';
import { useAction } from '../../hooks/useAction';
import { themed } from '../../hooks/useLook';
import { useTabBarSpace } from '../../hooks/useTabBarSpace';
import { useOnline } from '../../services/network';
import { changeDraft, onPosted, useComposer } from '../../stores/composer';
import { loadOlderPosts, refreshWall, useWall } from '../../stores/wall';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Loading from '../Loading';
import Note from '../Note';
import PostCard from './PostCard';
import WallTop from './WallTop';

const POST_BUTTON_SPACE = 64;
const OPEN_SKY = 72;
const TOP_HEIGHT = 400;
// Above this, a new post simply appears under the prompt. Below it, the list holds the reader's place.
const READING_OFFSET = 240;
// A page that comes late has all its first rows drawn in one long task.
const SCREENS_FETCHED_AHEAD = 5;

const keyOf = (post) => post.id;
const shapeOf = (post) => (post.photo ? 'photo' : 'text');
const renderPost = ({ item }) => <PostCard post={item} />;

function NoPosts() {
  const { t } = useTranslation();
  const { prompt, refusal } = useWall();
  if (!prompt) return <Loading refusal={refusal} onRetry={refreshWall} />;
  return <EmptyState compact icon="create-outline" title={t('wall.empty.title')} message={t('wall.empty.message')} />;
}

function WallFoot({ busy, refusal, onRetry }) {
  const tabBarSpace = useTabBarSpace();
  const online = useOnline();
  const hasOlder = useWall((wall) => Boolean(wall.next));
  return (
    <View style={{ paddingBottom: tabBarSpace + POST_BUTTON_SPACE }}>
      {hasOlder && online && (busy || refusal) && <Loading refusal={refusal} onRetry={onRetry} />}
    </View>
  );
}

// The same element each time, so that a change to the posts does not draw it again.
const TOP = <WallTop />;

const Posts = memo(function Posts({ posts }) {
  const styles = useThemed();
  const older = useAction(loadOlderPosts);
  const [reading, setReading] = useState(false);
  const list = useRef(null);
  useScrollToTop(list);
  useEffect(() => onPosted(() => list.current?.scrollToOffset({ offset: 0, animated: false })), []);
  return (
    <LegendList
      ref={list}
      data={posts}
      keyExtractor={keyOf}
      getItemType={shapeOf}
      renderItem={renderPost}
      estimatedItemSize={150}
      estimatedHeaderSize={TOP_HEIGHT}
      drawDistance={1000}
      recycleItems
      maintainVisibleContentPosition={reading}
      onScroll={({ nativeEvent }) => setReading(nativeEvent.contentOffset.y > READING_OFFSET)}
      onEndReached={() => older.run()}
      onEndReachedThreshold={reading ? SCREENS_FETCHED_AHEAD : 1}
      ListHeaderComponent={TOP}
      ListEmptyComponent={NoPosts}
      ListFooterComponent={<WallFoot busy={older.busy} refusal={older.refusal} onRetry={older.run} />}
      style={styles.wall}
    />
  );
});

/** Under another screen the wall follows a frame later, so that a tap on that screen is answered first. */
function LivePosts() {
  const posts = useWall((wall) => wall.posts);
  const unhurried = useDeferredValue(posts);
  return <Posts posts={useNavigation().isFocused() ? posts : unhurried} />;
}

export default function Wall() {
  const { t } = useTranslation();
  const styles = useThemed();
  const { navigate } = useNavigation();
  const { top } = useSafeAreaInsets();
  const tabBarSpace = useTabBarSpace();
  const online = useOnline();

  const compose = () => {
    const { text, photo } = useComposer.getState();
    if (!text && !photo) changeDraft({ promptId: null });
    navigate('Composer');
  };

  return (
    <View style={styles.wall}>
      <View style={[styles.statusBar, { height: top }]} />
      {!online && (
        <View role="alert" style={styles.overSky}>
          <Note icon="cloud-offline-outline" style={styles.offline}>
            {t('wall.offline')}
          </Note>
        </View>
      )}
      <View testID="wall" style={[styles.wall, !online && styles.greyed]}>
        <LivePosts />
      </View>
      <View style={[styles.post, { bottom: tabBarSpace }]}>
        <Button icon="create-outline" label={t('wall.post')} disabled={!online} onPress={compose} />
      </View>
    </View>
  );
}

const useThemed = themed(({ colors, floating }) => ({
  wall: { flex: 1 },
  statusBar: { backgroundColor: colors.sky[0] },
  // It lies over the sky, so that a flaky connection does not make the wall jump. Only large text pushes the wall down.
  overSky: { minHeight: OPEN_SKY, marginBottom: -OPEN_SKY, zIndex: 1, pointerEvents: 'box-none' },
  offline: { paddingHorizontal: SPACE.lg, borderRadius: 0 },
  // iOS has no grayscale filter, so the fading carries it there.
  greyed: Platform.OS === 'ios' ? { opacity: 0.75 } : { filter: 'grayscale(1)' },
  post: {
    ...floating,
    position: 'absolute',
    end: SPACE.lg,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.ground,
  },
}));
