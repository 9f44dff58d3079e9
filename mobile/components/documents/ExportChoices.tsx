import {
  EXPORT_CONTENTS,
  EXPORT_FORMATS,
  type ExportContent,
  type ExportFormat,
} from '@tertius/core/schemas';
import Copy from 'lucide-react-native/icons/copy';
import FilePen from 'lucide-react-native/icons/file-pen';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Type from 'lucide-react-native/icons/type';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OptionRow, Problem, Segments } from '@/components/ui';
import { useExport } from '@/hooks/documents/useExport';
import { overallSaveState, useUnsaved } from '@/stores/unsaved';

const ICONS = { pdf: FileText, docx: FilePen, txt: Type, clipboard: Copy, share: Share };

interface ExportChoicesProps {
  sermonId: string;
  /** False while the sheet slides away, when the second half of a double tap would land. */
  active: boolean;
  onDone: () => void;
}

export function ExportChoices({ sermonId, active, onDone }: ExportChoicesProps) {
  const { t } = useTranslation('documents');
  const [content, setContent] = useState<ExportContent>('full');
  const { run, running, failure, online } = useExport(sermonId, onDone);
  const saveState = useUnsaved(overallSaveState);

  function choose(choice: ExportFormat) {
    if (active) void run(choice, content);
  }

  const mustWait = (choice: ExportFormat) => !online && (choice === 'pdf' || choice === 'docx');

  function hintOf(choice: ExportFormat) {
    if (running === choice) return t('export.working');
    if (mustWait(choice)) return t('export.needsConnection');
    return !online && choice === 'share' ? t('export.shareOffline') : t(`export.hint.${choice}`);
  }

  return (
    <>
      {saveState === 'failed' && <Problem message={t('export.unsaved')} />}
      <Segments
        label={t('export.include')}
        options={EXPORT_CONTENTS.map((value) => ({ value, label: t(`export.content.${value}`) }))}
        value={content}
        onChange={setContent}
      />
      {EXPORT_FORMATS.map((choice) => (
        <Fragment key={choice}>
          {failure?.choice === choice && (
            <Problem message={failure.message}>
              {failure.textWouldWork && (
                <Button
                  label={t('export.textInstead')}
                  variant="outline"
                  size="sm"
                  onPress={() => choose('txt')}
                />
              )}
            </Problem>
          )}
          <OptionRow
            icon={ICONS[choice]}
            label={t(`export.choice.${choice}`)}
            hint={hintOf(choice)}
            loading={running === choice}
            disabled={mustWait(choice)}
            onPress={() => choose(choice)}
          />
        </Fragment>
      ))}
    </>
  );
}
