import { assistantRequestSchemas, type Section } from '@tertius/core/schemas';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AssistantNotice } from '@/components/chat/AssistantNotice';
import { LiveReply } from '@/components/chat/LiveReply';
import { Prose } from '@/components/scripture/Prose';
import { Button, Sheet, Text } from '@/components/ui';
import { useRevision } from '@/hooks/editor/useRevision';
import { haptics } from '@/lib/haptics';
import { toast } from '@/lib/toast';
import { ColumnTitle, Comparison, SideBySide } from './Comparison';
import { InstructionForm } from './InstructionForm';
import { Verdict } from './Verdict';

interface ReviseSheetProps {
  section: Section;
  label: string;
  passages: string | null;
  open: boolean;
  onClose: () => void;
}

export function ReviseSheet({ section, label, passages, open, onClose }: ReviseSheetProps) {
  const { t } = useTranslation('editor');
  const { request, proposal, propose, accept, mend, forget } = useRevision(section);
  const [instruction, setInstruction] = useState('');
  const [decided, setDecided] = useState(false);
  const sheet = { open, onClose, wide: true, title: t('revise.title'), subtitle: label };

  function decide(accepted: boolean) {
    if (decided || !proposal || (accepted && !accept(proposal))) return;
    if (accepted) {
      toast.success(t('revise.accepted'));
      setInstruction('');
    } else {
      haptics.light();
    }
    setDecided(true);
    onClose();
  }

  // A proposal cost one of the day's requests, so only Accept or Discard puts it away.
  function clearIfDecided() {
    if (!decided) return;
    forget();
    setDecided(false);
  }

  if (proposal) {
    const outdated = !decided && proposal.baseBody !== section.body;
    return (
      <Sheet
        {...sheet}
        height={0.9}
        scroll={false}
        onClosed={clearIfDecided}
        footer={<Verdict outdated={outdated} onDecide={decide} />}
      >
        {/* A new scroll view starts at the verify markers, wherever the stream was scrolled to. */}
        <ScrollView tabIndex={0} contentContainerClassName="gap-3 px-5 pb-5 pt-1">
          <Comparison
            current={section.body}
            other={proposal.body}
            otherTitle={t('revise.proposed')}
            onMend={mend}
            passages={passages}
          />
        </ScrollView>
      </Sheet>
    );
  }

  if (request.busy) {
    const stop = (
      <Button label={t('revise.stop')} icon={Square} variant="outline" onPress={request.stop} />
    );
    return (
      <Sheet {...sheet} height={0.9} footer={stop}>
        <View>
          <SideBySide
            left={<ColumnTitle title={t('revise.current')} text={section.body} />}
            right={<ColumnTitle title={t('revise.proposed')} />}
          />
          <SideBySide
            left={<Prose text={section.body} passages={passages} />}
            right={<LiveReply requestKey={request.key} passages={passages} />}
          />
        </View>
      </Sheet>
    );
  }

  const { error } = assistantRequestSchemas.revise.shape.instruction.safeParse(instruction);
  return (
    <Sheet
      {...sheet}
      footer={
        <Button
          label={t('revise.send')}
          icon={Sparkles}
          disabled={Boolean(error ?? request.blocked)}
          onPress={() => void propose(instruction)}
        />
      }
    >
      <AssistantNotice blocked={request.blocked} error={request.error} />
      {request.blocked === 'offline' && <Text variant="meta">{t('revise.offline')}</Text>}
      <InstructionForm
        value={instruction}
        error={instruction.trim() ? error?.issues[0]?.message : undefined}
        onChange={setInstruction}
      />
    </Sheet>
  );
}
