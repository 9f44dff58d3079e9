import { pairNotes, withNote } from '@tertius/core/outline';
import { LIMITS } from '@tertius/core/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SaveProblem } from '@/components/editor/SaveProblem';
import { TextArea } from '@/components/ui';
import { useAutosave, type Autosave } from '@/hooks/editor/useAutosave';
import { useLibrary } from '@/hooks/library';
import { oneLine } from '@/lib/oneLine';
import { idsOf } from '@/lib/sectionChanges';
import { KeyPoint, Points, type ReadingProps } from './Points';

interface NotesEditorProps extends ReadingProps {
  label: string;
  editing: boolean;
}

/** The points and notes to read, or their fields while they are being edited or are unsaved. */
export function NotesEditor({ editing, label, ...props }: NotesEditorProps) {
  const { section, content } = props.entry;
  const library = useLibrary();
  const field = useAutosave({
    stored: content.speakerNotes,
    row: content,
    limit: LIMITS.speakerNotes,
    write: (speakerNotes, base) =>
      library.apply({ type: 'outline.write', ...idsOf(section), ...content, speakerNotes, base }),
  });
  if (!editing && field.state === 'saved') return <Points {...props} onMend={field.replace} />;
  return (
    <>
      <NoteFields {...props} label={label} field={field} />
      <SaveProblem field={field} />
    </>
  );
}

function NoteFields({
  entry,
  label,
  field,
  ...setting
}: ReadingProps & { label: string; field: Autosave }) {
  const { t } = useTranslation('outline');
  const { points, looseNotes } = pairNotes({ ...entry.content, speakerNotes: field.text });
  // Notes that began in one field stay in it, even if a new line happens to pair them off.
  const [beganLoose] = useState(looseNotes !== '' || points.length === 0);
  const loose = beganLoose || looseNotes !== '';
  const input = {
    placeholder: t('notePlaceholder'),
    scrollEnabled: false,
    onBlur: field.save,
    className: 'min-h-14 rounded-xl bg-fill px-3 py-2.5 font-serif text-xl leading-8',
  };
  const changeNote = (index: number) => (typed: string) =>
    field.change(withNote(points, index, typed));

  return (
    <>
      <View role="list" style={{ gap: setting.fontSize }}>
        {points.map(({ text, note }, index) => (
          <KeyPoint key={index} text={text} {...setting}>
            {!loose && (
              <TextArea
                {...input}
                {...oneLine(changeNote(index))}
                aria-label={t('noteFor', { point: text })}
                value={note}
              />
            )}
          </KeyPoint>
        ))}
      </View>
      {loose && (
        <TextArea
          {...input}
          aria-label={t('notesOf', { label })}
          value={field.text}
          onChangeText={field.change}
        />
      )}
    </>
  );
}
