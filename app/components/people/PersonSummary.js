import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/look';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import { showPhoto } from '../PhotoViewer';
import Pill from '../Pill';
import Reported from '../Reported';
import Tappable from '../Tappable';
import UserText from '../UserText';

/** A person's card in short, for screens that are about something else. `children` go under it. */
export default function PersonSummary({ person, onExpired, children }) {
  const { t } = useTranslation();
  const { photo, first_name, age_range, line } = person;
  const avatar = <Avatar person={person} size={64} onExpired={onExpired} />;
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        {photo ? (
          <Tappable label={t('common.enlargePhoto')} onPress={() => showPhoto({ photo, label: first_name })}>
            {avatar}
          </Tappable>
        ) : (
          avatar
        )}
        <View style={styles.who}>
          <UserText variant="heading">{first_name}</UserText>
          <View style={styles.facts}>
            <AppText tone="muted" direction="ltr">
              {age_range}
            </AppText>
            {person.sample && <Pill kind="neutral" label={t('common.sample')} />}
          </View>
        </View>
      </View>
      {person.reported && <Reported />}
      {Boolean(line) && <UserText tone="muted">{line}</UserText>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  who: { flex: 1, alignItems: 'flex-start' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
});
