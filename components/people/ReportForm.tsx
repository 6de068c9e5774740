import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SheetBody } from '@/components/ui/SheetBody';
import { Txt } from '@/components/ui/Txt';
import { useAction } from '@/hooks/useAction';
import { useUnsavedSheet } from '@/hooks/useUnsavedSheet';
import { services } from '@/lib/boot/services';
import { fileReport, MOST_DETAILS, REPORT_REASONS, type Report } from '@/lib/people/reports';

interface Props extends Pick<Report, 'personId' | 'reviewId'> {
  onSent(): void;
}

export function ReportForm({ onSent, ...subject }: Props) {
  const { t } = useTranslation();
  const [reason, setReason] = useState<Report['reason']>();
  const [details, setDetails] = useState('');
  useUnsavedSheet(details.trim() !== '');
  const [send, sending] = useAction(async () => {
    if (!reason) return;
    await fileReport(services(), { ...subject, reason, details });
    onSent();
  });

  const label = t(reason ? 'people.report.send' : 'people.report.choose');
  return (
    <SheetBody footer={<Button label={label} disabled={!reason} busy={sending} onPress={send} />}>
      <Txt center>{t('people.report.why')}</Txt>
      <RowGroup flush>
        {REPORT_REASONS.map((choice) => (
          <Row
            key={choice}
            flush
            role="radio"
            title={t(`people.report.reasons.${choice}`)}
            checked={choice === reason}
            onPress={() => setReason(choice)}
          />
        ))}
      </RowGroup>
      <Field
        multiline
        label={t('people.report.details')}
        most={MOST_DETAILS}
        value={details}
        onChangeText={setDetails}
      />
    </SheetBody>
  );
}
