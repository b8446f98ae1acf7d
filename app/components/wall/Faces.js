import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLUMN_WIDTH, RADIUS, SPACE, TOUCH_TARGET } from '../../constants/look';
import { useLook } from '../../hooks/useLook';
import { useOnline } from '../../services/network';
import { refreshFacesSoon, useWall } from '../../stores/wall';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Icon from '../Icon';
import Tappable from '../Tappable';

const FACE = 48;
const GAP = 6;
const MARGINS = 4 * SPACE.lg;

export default function Faces() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { colors } = useLook();
  const online = useOnline();
  const faces = useWall((wall) => wall.faces);
  const peopleCount = useWall((wall) => wall.peopleCount);
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - MARGINS;
  const slots = Math.floor((width + GAP) / (FACE + GAP));
  const shown = faces.slice(0, peopleCount > slots ? slots - 1 : slots);
  const others = peopleCount - shown.length;

  if (faces.length === 0) {
    return (
      <View style={styles.row}>
        <View style={[styles.seat, { borderColor: colors.outline }]}>
          <Icon name="people-outline" tone="faint" />
        </View>
        <AppText variant="small" tone="faint">
          {t('wall.alone')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {shown.map((face) => (
        <Tappable
          key={face.id}
          label={t(face.here_now ? 'wall.faceHere' : 'wall.faceEarlier', { name: face.first_name })}
          disabled={!online}
          onPress={() => navigate('People', { personId: face.id })}
        >
          <Avatar person={face} size={FACE} ring={face.here_now ? 'here' : 'earlier'} onExpired={refreshFacesSoon} />
        </Tappable>
      ))}
      {others > 0 && (
        <Tappable label={t('wall.everyone')} disabled={!online} onPress={() => navigate('People')} style={styles.more}>
          <AppText variant="label" tone="faint" direction="ltr" numberOfLines={1}>{`+${others}`}</AppText>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: FACE, flexDirection: 'row', alignItems: 'center', gap: GAP },
  seat: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginEnd: GAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  more: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
