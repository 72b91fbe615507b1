import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { termSchema } from '../../hooks/gpa/formSchemas';
import { useGpa } from '../../hooks/gpa/useGpa';
import { useDraftForm } from '../../hooks/useDraftForm';
import { limits } from '../../services/api/limits.gen';
import { editGpa } from '../../services/gpa/edits';
import { suggestTermName } from '../../utils/gpa/termNames';
import type { GpaTerm } from '../../utils/gpa/types';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { FormTextField } from '../ui/TextField';

/** Renames `term`, or adds a term and opens the form for its first course. */
export function TermSheet({ term, onClose }: { term?: GpaTerm; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { terms } = useGpa().summary;

  function suggestName(): string {
    const seasons = { fall: t('gpa.term.fall'), spring: t('gpa.term.spring') };
    return (
      suggestTermName(terms.at(-1)?.term.name, seasons, new Date()) ??
      t('gpa.term.numbered', { number: terms.length + 1 })
    );
  }

  const { form, submit } = useDraftForm({
    draftName: `gpa-term:${term?.id ?? 'new'}`,
    schema: termSchema,
    defaultValues: { termName: term?.name ?? suggestName() },
    onSubmit: async ({ termName }, idempotencyKey) => {
      const termId = term?.id ?? idempotencyKey;
      await editGpa({ type: term ? 'rename_term' : 'add_term', termId, termName });
      onClose();
      if (!term) navigation.navigate('GpaCourse', { termId });
    },
  });

  return (
    <Sheet title={t(term ? 'gpa.term.rename' : 'gpa.term.new')} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="termName"
        label={t('gpa.term.name')}
        characterLimit={limits.GpaOperation.termName.maxLength}
        autoCapitalize="words"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button label={t(term ? 'common.save' : 'gpa.term.continue')} onPress={submit} />
    </Sheet>
  );
}
