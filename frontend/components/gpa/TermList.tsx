import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGpa } from '../../hooks/gpa/useGpa';
import { deleteWithUndo, editGpa } from '../../services/gpa/edits';
import { type MenuAction, showMenu } from '../../stores/overlays';
import type { GpaTerm } from '../../utils/gpa/types';
import { TermCard } from './TermCard';
import { TermSheet } from './TermSheet';

function moveTermBefore(term: GpaTerm, other: GpaTerm): Promise<void> {
  return editGpa({ type: 'move_term', termId: term.id, beforeTermId: other.id });
}

/** The terms, newest first. */
export function TermList(): ReactElement {
  const { t } = useTranslation();
  const { record, summary } = useGpa();
  const [renamedTerm, setRenamedTerm] = useState<GpaTerm>();

  function showTermMenu(term: GpaTerm, index: number): void {
    const [earlier, later] = [summary.terms[index - 1]?.term, summary.terms[index + 1]?.term];
    const termId = term.id;
    const actions: MenuAction[] = [
      { icon: 'pencil-outline', label: t('gpa.term.rename'), onPress: () => setRenamedTerm(term) },
    ];
    if (later) {
      const label = t('gpa.term.moveAfter', { name: later.name });
      actions.push({ icon: 'arrow-up', label, onPress: () => moveTermBefore(later, term) });
    }
    if (earlier) {
      const label = t('gpa.term.moveBefore', { name: earlier.name });
      actions.push({ icon: 'arrow-down', label, onPress: () => moveTermBefore(term, earlier) });
    }
    actions.push({
      icon: 'trash-outline',
      label: t('gpa.term.delete'),
      isDestructive: true,
      onPress: () => deleteWithUndo({ type: 'delete_term', termId }, { type: 'restore_term', termId }, term.name),
    });
    showMenu({ title: term.name, actions });
  }

  const cards = summary.terms.map((termSummary, index) => (
    <TermCard
      key={termSummary.term.id}
      {...termSummary}
      scale={record.scale}
      replacedIds={summary.replacedIds}
      onOpenMenu={() => showTermMenu(termSummary.term, index)}
    />
  ));
  return (
    <>
      {cards.reverse()}
      {renamedTerm && <TermSheet term={renamedTerm} onClose={() => setRenamedTerm(undefined)} />}
    </>
  );
}
