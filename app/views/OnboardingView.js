import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ageRange, GENDERS } from '../../rules/account';
import { cairoYear } from '../../rules/calendar';
import { isolate } from '../../rules/text';
import Checkbox from '../components/account/Checkbox';
import LegalLinks from '../components/account/LegalLinks';
import LineField from '../components/account/LineField';
import PhotoButton from '../components/account/PhotoButton';
import AppText from '../components/AppText';
import Button from '../components/Button';
import Card from '../components/Card';
import Chips from '../components/Chips';
import ErrorText from '../components/ErrorText';
import Field from '../components/Field';
import FormScroll from '../components/FormScroll';
import Header from '../components/Header';
import Note from '../components/Note';
import { askToConfirm } from '../components/sheets';
import { SPACE } from '../constants/look';
import { useAction } from '../hooks/useAction';
import { useLargeText } from '../hooks/useLargeText';
import { serverNow } from '../services/clock';
import { uploadPhoto } from '../services/photos';
import { createProfile, signOut } from '../stores/session';
import { readProfileForm } from '../utils/profileForm';

const BLANK = { name: '', year: '', gender: null, line: '', photo: null, accepted: false };

export default function OnboardingView() {
  const { t } = useTranslation();
  const [form, setForm] = useState(BLANK);
  const [tried, setTried] = useState(false);
  const large = useLargeText();
  const scroll = useRef(null);
  const set = (field) => (value) => setForm((before) => ({ ...before, [field]: value }));
  const currentYear = cairoYear(serverNow());
  const { profile, adult, errors: problems, valid } = readProfileForm(form, currentYear);
  const errors = tried ? problems : {};

  const submit = useAction(async () => {
    setTried(true);
    if (problems.name || problems.year || problems.gender) scroll.current.scrollTo({ y: 0, animated: false });
    if (!valid) return;
    const sure = await askToConfirm({
      title: t('account.confirm.title'),
      message: t('account.confirm.message', {
        name: isolate(profile.first_name),
        gender: t(`account.genders.${profile.gender}`),
        year: profile.birth_year,
      }),
      confirmLabel: t('account.confirm.yes'),
      cancelLabel: t('account.confirm.no'),
      danger: false,
    });
    if (!sure) return;
    // A minor's photo never leaves their phone.
    await createProfile({ ...profile, photo_id: adult && form.photo ? await uploadPhoto(form.photo) : undefined });
  });

  return (
    <>
      <Header title={t('account.onboarding')} />
      <FormScroll ref={scroll}>
        <Card style={styles.card}>
          <Field
            kind="firstName"
            label={t('account.firstName')}
            value={form.name}
            onChangeText={set('name')}
            error={errors.name}
            autoComplete="given-name"
            autoCapitalize="words"
          />
          <Field
            label={t('account.birthYear')}
            placeholder={t('account.yearPlaceholder')}
            hint={
              adult
                ? t('account.shownAs', { range: isolate(ageRange(profile.birth_year, currentYear)) })
                : t('account.yearHint')
            }
            value={form.year}
            onChangeText={set('year')}
            error={errors.year}
            inputMode="numeric"
          />
          <View style={styles.group}>
            <AppText variant="strong">{t('account.gender')}</AppText>
            <Chips
              label={t('account.gender')}
              options={GENDERS.map((value) => ({ value, label: t(`account.genders.${value}`) }))}
              value={form.gender}
              onChange={set('gender')}
            />
            <ErrorText>{errors.gender}</ErrorText>
            <AppText variant="small" tone="faint">
              {t('account.genderHint')}
            </AppText>
          </View>
          <Note icon="lock-closed-outline">{t('account.fixed')}</Note>
        </Card>
        <Card style={styles.card}>
          <View style={[styles.photo, large && styles.stacked]}>
            <PhotoButton picked={form.photo} onChosen={set('photo')} />
            <AppText tone="muted">{t('account.optional')}</AppText>
          </View>
          <LineField value={form.line} onChangeText={set('line')} />
        </Card>
        <View style={styles.group}>
          <Checkbox label={t('account.accept')} value={form.accepted} onChange={set('accepted')} />
          <ErrorText>{errors.accepted}</ErrorText>
          <LegalLinks />
        </View>
        <ErrorText>
          {errors.name || errors.year || errors.gender || errors.line ? t('account.fixAbove') : submit.refusal?.message}
        </ErrorText>
        <Button label={t('account.continue')} busy={submit.busy} onPress={submit.run} />
        <Button kind="plain" label={t('account.otherEmail')} onPress={signOut} />
      </FormScroll>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.lg },
  group: { gap: 6 },
  photo: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  stacked: { flexDirection: 'column' },
});
