import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Txt } from '@/components/ui/Txt';
import { MEGABYTE } from '@/lib/archive/format';
import type { Part } from '@/lib/archive/plan';
import { dotted } from '@/lib/base/text';

interface Props {
  parts: Part[];
  shared: Part[];
  busy: boolean;
  onShare(part: Part): void;
}

export function ExportParts({ parts, shared, busy, onShare }: Props) {
  const { t } = useTranslation();
  const several = parts.length > 1;
  return (
    <Section title={t('archive.export.ready')}>
      {several && <Txt variant="caption">{t('archive.export.parts', { count: parts.length })}</Txt>}
      <RowGroup>
        {parts.map((part, index) => {
          const done = shared.includes(part);
          const title = several
            ? t('archive.export.part', { part: index + 1, parts: parts.length })
            : t('archive.export.whole');
          const label = t(done ? 'archive.export.again' : 'common.save');
          const megabytes = Math.round(part.photoBytes / MEGABYTE);
          return (
            <Row
              key={part.name}
              icon={done ? 'checkmark' : 'archive-outline'}
              title={title}
              caption={dotted(
                t('archive.meals', { count: part.journal.reviews.length }),
                megabytes > 0 && t('archive.export.megabytes', { value: megabytes }),
              )}
              action={
                <Button
                  small
                  kind="tinted"
                  label={label}
                  spoken={dotted(label, title)}
                  disabled={busy}
                  onPress={() => onShare(part)}
                />
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
