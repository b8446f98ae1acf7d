import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import Gradient from '../components/Gradient';
import Icon from '../components/Icon';
import LinearGradient from '../components/LinearGradient';
import Tappable from '../components/Tappable';
import { RADIUS, SPACE, TAB_BAR_HEIGHT, TYPE } from '../constants/look';
import { themed, useLook } from '../hooks/useLook';
import { useFootSpace } from '../hooks/useTabBarSpace';

const useNoBadge = () => 0;

const Tab = memo(function Tab({ name, icon, labelKey, useBadge = useNoBadge, selected, onSelect }) {
  const { t } = useTranslation();
  const styles = useThemed();
  const waiting = useBadge();
  const label = waiting ? t('common.tabs.withBadge', { label: t(labelKey), number: waiting }) : t(labelKey);
  return (
    <Tappable role="tab" aria-selected={selected} label={label} onPress={() => onSelect(name)} style={styles.tab}>
      <View style={styles.pill}>
        {selected && <Gradient style={styles.fill} />}
        <Icon name={selected ? icon : `${icon}-outline`} size={23} tone={selected ? 'onGradient' : 'faint'} />
        {waiting > 0 && (
          <Text allowFontScaling={false} style={[TYPE.label, styles.badge]}>
            {waiting > 9 ? '9+' : waiting}
          </Text>
        )}
      </View>
    </Tappable>
  );
});

export default function TabBar({ tabs, state, navigation }) {
  const styles = useThemed();
  const { ground } = useLook().colors;
  const bottom = useFootSpace();
  const select = useCallback(
    (name) => {
      const { key } = navigation.getState().routes.find((route) => route.name === name);
      // Lists hear this to scroll back to their top.
      navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
      navigation.navigate(name);
    },
    [navigation],
  );
  return (
    <>
      <LinearGradient
        colors={[`${ground}00`, ground, ground]}
        style={[styles.fade, { height: bottom + TAB_BAR_HEIGHT }]}
      />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => (
          <Tab key={route.key} {...tabs[index]} selected={index === state.index} onSelect={select} />
        ))}
      </View>
    </>
  );
}

const useThemed = themed(({ colors, card, floating }) => ({
  fade: { position: 'absolute', start: 0, end: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    ...card,
    ...floating,
    position: 'absolute',
    start: SPACE.lg,
    end: SPACE.lg,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.pill,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  pill: { width: 60, height: 46, alignItems: 'center', justifyContent: 'center' },
  fill: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill },
  badge: {
    position: 'absolute',
    top: 1,
    end: 6,
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    overflow: 'hidden',
    borderRadius: 9,
    backgroundColor: colors.badge,
    color: colors.white,
    fontSize: 11,
    lineHeight: 18,
    textAlign: 'center',
  },
}));
