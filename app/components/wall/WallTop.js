import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../constants/look';
import { useOnline } from '../../services/network';
import { useHere } from '../../stores/here';
import { useWall } from '../../stores/wall';
import AppText from '../AppText';
import Card from '../Card';
import DemoButton from '../demo/DemoButton';
import Pill from '../Pill';
import Sky from '../Sky';
import UserText from '../UserText';
import Faces from './Faces';
import PromptCard from './PromptCard';

const LONG_NAME = 20;

/** The cover, the venue with its faces, and the prompt. */
export default function WallTop() {
  const { t } = useTranslation();
  const online = useOnline();
  const name = useHere((here) => here.venue?.name);
  const prompt = useWall((wall) => wall.prompt);
  const hereCount = useWall((wall) => wall.hereCount);
  return (
    <View style={styles.top}>
      {/* Offline, a banner lies over the top of the sky. */}
      <Sky height={136} orbTop={16} overcast={!online} />
      <View style={styles.corner}>{online && <DemoButton />}</View>
      <Card style={styles.venue}>
        <View style={styles.status}>
          <Pill icon="location" label={t('wall.youAreHere')} />
          {prompt && (
            <AppText variant="caption" tone="faint">
              {t('wall.hereCount', { count: hereCount })}
            </AppText>
          )}
        </View>
        <UserText atStart variant={name?.length > LONG_NAME ? 'heading' : 'title'} role="heading" style={styles.name}>
          {name}
        </UserText>
        {prompt && <Faces />}
      </Card>
      {prompt && <PromptCard prompt={prompt} />}
    </View>
  );
}

const styles = StyleSheet.create({
  top: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  corner: { minHeight: TOUCH_TARGET + SPACE.xs, alignItems: 'flex-start' },
  venue: { gap: 6, paddingVertical: 14 },
  name: { marginBottom: 2 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
});
