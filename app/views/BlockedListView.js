import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Avatar from '../components/Avatar';
import Button from '../components/Button';
import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import FormScroll from '../components/FormScroll';
import Header from '../components/Header';
import Loading from '../components/Loading';
import UserText from '../components/UserText';
import { SPACE } from '../constants/look';
import { useAction } from '../hooks/useAction';
import { useFetched } from '../hooks/useFetched';
import { useLargeText } from '../hooks/useLargeText';
import { notifyRefusal } from '../stores/notice';
import { fetchBlocks, onSafetyChange, unblock } from '../stores/safety';

function BlockRow({ block, onExpired }) {
  const { t } = useTranslation();
  const { run, busy } = useAction(() => unblock(block.id), notifyRefusal);
  const large = useLargeText();
  const name = block.person?.first_name ?? t(block.anonymous ? 'settings.blocked.anonymous' : 'settings.blocked.gone');
  return (
    <Card testID="block" style={styles.row}>
      <Avatar person={block.person} size={44} onExpired={onExpired} />
      <View style={[styles.words, large && styles.largeWords]}>
        <UserText atStart variant="strong">
          {name}
        </UserText>
        {Boolean(block.excerpt) && (
          <UserText variant="small" tone="faint" numberOfLines={2}>
            {block.excerpt}
          </UserText>
        )}
      </View>
      <Button compact kind="soft" label={t('settings.blocked.unblock')} busy={busy} onPress={run} />
    </Card>
  );
}

export default function BlockedListView() {
  const { t } = useTranslation();
  const { value: blocks, refusal, reload } = useFetched(fetchBlocks);
  useEffect(() => onSafetyChange(reload), [reload]);
  return (
    <>
      <Header leave="back" title={t('settings.blocked.title')} />
      <FormScroll tabIndex={0} contentStyle={styles.list}>
        {!blocks && <Loading refusal={refusal} onRetry={reload} />}
        {blocks?.length === 0 && (
          <EmptyState
            icon="shield-checkmark-outline"
            title={t('settings.blocked.empty')}
            message={t('settings.blocked.how')}
          />
        )}
        {blocks?.length > 0 && (
          <AppText variant="small" tone="faint">
            {t('settings.blocked.note')}
          </AppText>
        )}
        {blocks?.map((block) => (
          <BlockRow key={block.id} block={block} onExpired={reload} />
        ))}
      </FormScroll>
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.md, padding: SPACE.md },
  words: { flexGrow: 1, flexBasis: 90, alignItems: 'flex-start' },
  largeWords: { flexBasis: 200 },
});
