import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import InboxSections from '../components/inbox/InboxSections';
import Loading from '../components/Loading';
import OfflinePill from '../components/OfflinePill';
import TitleRow from '../components/TitleRow';
import { SPACE } from '../constants/look';
import { useTabBarSpace } from '../hooks/useTabBarSpace';
import { Push } from '../services/push';
import { useHere } from '../stores/here';
import { refreshInbox, useInbox } from '../stores/inbox';
import { EMPTY_INBOX } from '../utils/inboxChanges';

export default function InboxView({ navigation }) {
  const { t } = useTranslation();
  const inbox = useInbox();
  const atVenue = useHere((here) => Boolean(here.venue));
  const paddingBottom = useTabBarSpace();
  const scroll = useRef(null);
  useScrollToTop(scroll);
  useFocusEffect(
    useCallback(() => {
      refreshInbox();
      Push.register();
    }, []),
  );

  const empty = Object.keys(EMPTY_INBOX).every((list) => inbox[list].length === 0);
  return (
    <>
      <Header>
        <TitleRow variant="title" title={t('inbox.title')}>
          <OfflinePill />
        </TitleRow>
      </Header>
      <ScrollView ref={scroll} contentContainerStyle={[styles.content, { paddingBottom }]}>
        <InboxSections inbox={inbox} />
        {empty && !inbox.loaded && <Loading refusal={inbox.failure} onRetry={refreshInbox} />}
        {empty && inbox.loaded && (
          <EmptyState
            icon="chatbubbles-outline"
            title={t('inbox.emptyTitle')}
            message={t('inbox.empty')}
            action={
              atVenue
                ? { label: t('inbox.seeWhoIsHere'), onPress: () => navigation.navigate('People') }
                : { kind: 'soft', label: t('here.back'), onPress: () => navigation.navigate('Here') }
            }
          />
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg } });
