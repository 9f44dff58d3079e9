import { parseProse } from '@tertius/core/prose';
import type { Run } from '@tertius/core/scripture';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuotations, type Finding } from '@/hooks/scripture';
import { ProseBlock } from './ProseBlock';
import { WarningChip } from './WarningChip';

export interface RunSettings {
  serif: boolean;
  fontSize: number;
  passages?: string | null;
  onShow: (finding: Finding) => void;
}

interface ProseRunProps extends RunSettings {
  run: Run;
  /** Half a quotation or half a reference would be marked wrongly, so it waits for its check. */
  unfinished?: boolean;
}

const NOTHING = { text: '', earlier: [] };

export const ProseRun = memo(function ProseRun({
  run,
  unfinished,
  passages,
  onShow,
  ...type
}: ProseRunProps) {
  const { t } = useTranslation('scripture');
  const { start, text } = run;
  const blocks = useMemo(() => parseProse(text), [text]);
  const { data, isError, refetch } = useQuotations(unfinished ? NOTHING : run, passages);
  const checks = data?.text === text ? data.checks : [];
  return (
    <>
      {blocks.map((block) => (
        <ProseBlock
          key={block.start}
          {...type}
          block={block}
          source={text}
          checks={checks}
          onPress={(check) => onShow({ start, text, check, checks })}
        />
      ))}
      {isError && <WarningChip label={t('unchecked')} onPress={() => void refetch()} />}
    </>
  );
});
