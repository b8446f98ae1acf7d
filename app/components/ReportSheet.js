import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { notify } from '../stores/notice';
import { sendReport } from '../stores/safety';
import AppText from './AppText';
import Button from './Button';
import Chips from './Chips';
import ErrorText from './ErrorText';
import Note from './Note';
import Sheet from './Sheet';

const REASONS = ['harassment', 'sexual', 'hate', 'spam', 'under_age', 'danger', 'other'];
const EVIDENCE_NOTES = {
  message: 'safety.evidenceNote',
  opener: 'safety.lineEvidenceNote',
  chat: 'safety.chatEvidenceNote',
};

export default function ReportSheet({ type, id, onSent, onClose }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(null);
  const send = useAction(async () => {
    await sendReport(type, id, reason);
    onSent();
    onClose();
    notify(t('safety.sent'), { icon: 'flag' });
  });
  return (
    <Sheet title={t('safety.reportTitle')} message={t('safety.reportNote')} onClose={onClose}>
      <Chips
        label={t('safety.reportTitle')}
        options={REASONS.map((value) => ({ value, label: t(`safety.reasons.${value}`) }))}
        value={reason}
        onChange={setReason}
      />
      {reason === 'danger' && <Note icon="call-outline">{t('safety.emergency')}</Note>}
      {EVIDENCE_NOTES[type] && (
        <AppText variant="small" tone="faint">
          {t(EVIDENCE_NOTES[type])}
        </AppText>
      )}
      <ErrorText>{send.refusal?.message}</ErrorText>
      <Button label={t('safety.send')} disabled={!reason} busy={send.busy} onPress={send.run} />
    </Sheet>
  );
}
