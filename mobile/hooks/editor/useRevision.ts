import type { Section } from '@tertius/core/schemas';
import { useAssistantRequest } from '@/hooks/assistant';
import { writeByHand } from '@/lib/sectionChanges';
import { useProposals, type Proposal } from '@/stores/proposals';
import { useEdit } from './useEdit';

/** Asks the assistant for another version of a section. Nothing is written until it is accepted. */
export function useRevision(section: Section) {
  const request = useAssistantRequest('revise', section.id);
  const edit = useEdit();
  const proposal = useProposals((proposals) => proposals[section.id]);
  const setProposal = (next: Proposal | null) => useProposals.setState({ [section.id]: next });

  async function propose(instruction: string) {
    const outcome = await request.send(instruction);
    if (outcome.status !== 'done') return;
    const { sections, outline, baseBody } = outcome.result;
    if (sections[0]) setProposal({ body: sections[0].body, outline: outline[0], baseBody });
  }

  const accept = ({ body, outline }: Proposal) =>
    edit({ ...writeByHand(section, body), source: 'proposal', outline });

  const mend = (body: string) => setProposal(proposal ? { ...proposal, body } : null);

  return { request, proposal, propose, accept, mend, forget: () => setProposal(null) };
}
