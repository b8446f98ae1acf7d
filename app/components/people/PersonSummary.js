import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/look';
import { useLargeText } from '../../hooks/useLargeText';
import { renewPhotoOf } from '../../stores/personPhoto';
import AppText from '../AppText';
import Avatar from '../Avatar';
import Card from '../Card';
import { showPhoto } from '../PhotoViewer';
import Pill from '../Pill';
import Reported from '../Reported';
import Tappable from '../Tappable';
import UserText from '../UserText';

/** A person's card in short, with `children` under it. As an `intro` it stands centred, above a conversation. */
export default function PersonSummary({ person, intro, children }) {
  const { t } = useTranslation();
  const stacked = useLargeText() || intro;
  const { photo, first_name, age_range, line } = person;
  const onExpired = () => renewPhotoOf(person);
  const Frame = intro ? View : Card;
  const avatar = <Avatar person={person} size={intro ? 104 : 64} onExpired={onExpired} />;
  return (
    <Frame style={[styles.frame, intro && styles.centred]}>
      <View style={[styles.top, !stacked && styles.beside]}>
        {photo ? (
          <Tappable label={t('common.enlargePhoto')} onPress={() => showPhoto({ photo, label: first_name, onExpired })}>
            {avatar}
          </Tappable>
        ) : (
          avatar
        )}
        <View style={[styles.who, stacked && styles.centred]}>
          <UserText atStart center={stacked} variant="heading">
            {first_name}
          </UserText>
          <View style={styles.facts}>
            <AppText tone="muted" direction="ltr">
              {age_range}
            </AppText>
            {person.sample && <Pill kind="neutral" label={t('common.sample')} />}
          </View>
        </View>
      </View>
      {person.reported && <Reported />}
      {Boolean(line) && (
        <UserText tone="muted" center={stacked}>
          {line}
        </UserText>
      )}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACE.md },
  centred: { alignItems: 'center' },
  top: { maxWidth: '100%', alignItems: 'center', gap: SPACE.md },
  beside: { flexDirection: 'row' },
  who: { flexShrink: 1, maxWidth: '100%' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
});
