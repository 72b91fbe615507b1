import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { useGpa } from '../../hooks/gpa/useGpa';
import { useInsertedKeys } from '../../hooks/useInsertedKeys';
import { deleteWithUndo, editGpa } from '../../services/gpa/edits';
import { type MenuAction, showMenu } from '../../stores/overlays';
import { insertionAnimation } from '../../theme/motion';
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
  const insertedIds = useInsertedKeys(summary.terms.map(({ term }) => term.id));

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
    <Animated.View key={termSummary.term.id} style={insertedIds.includes(termSummary.term.id) && insertionAnimation}>
      <TermCard
        {...termSummary}
        scale={record.scale}
        replacedIds={summary.replacedIds}
        onOpenMenu={() => showTermMenu(termSummary.term, index)}
      />
    </Animated.View>
  ));
  return (
    <>
      {cards.reverse()}
      {renamedTerm && <TermSheet term={renamedTerm} onClose={() => setRenamedTerm(undefined)} />}
    </>
  );
}
