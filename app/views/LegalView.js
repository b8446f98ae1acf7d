import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ContactRow from '../components/account/ContactRow';
import AppText from '../components/AppText';
import Card from '../components/Card';
import FormScroll from '../components/FormScroll';
import Header from '../components/Header';
import { SPACE } from '../constants/look';

function LegalView({ name }) {
  const { t } = useTranslation();
  const sections = Object.values(t(`legal.${name}.sections`, { returnObjects: true }));
  return (
    <>
      <Header leave="back" title={t(`legal.${name}.title`)} />
      <FormScroll tabIndex={0}>
        <Card style={styles.card}>
          {sections.map(({ title, text }) => (
            <View key={title} style={styles.section}>
              <AppText variant="strong" role="heading" aria-level={2}>
                {title}
              </AppText>
              <AppText tone="muted">{text}</AppText>
            </View>
          ))}
          <ContactRow />
        </Card>
      </FormScroll>
    </>
  );
}

export const PrivacyView = () => <LegalView name="privacy" />;
export const TermsView = () => <LegalView name="terms" />;

const styles = StyleSheet.create({
  card: { gap: SPACE.lg },
  section: { gap: SPACE.xs },
});
