import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createFigureSchema, type FigureFields } from '../../hooks/gpa/formSchemas';
import { useGpa } from '../../hooks/gpa/useGpa';
import { useDraftForm } from '../../hooks/useDraftForm';
import { editGpa } from '../../services/gpa/edits';
import { formatGpa } from '../../utils/gpa/formatGpa';
import { haveSameMaximum } from '../../utils/gpa/scales';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { FormTextField } from '../ui/TextField';
import { formatScaleMaximum } from './labels';
import { PlanNotice } from './PlanNotice';

export type FigureKind = 'starting' | 'target';

/** Some transcripts print 3 decimals; a target is compared with the 2 that the app shows. */
const GPA_DECIMALS = { starting: 3, target: 2 };
const REMOVAL = { gpa: 0, credits: 0 };

/** Edits the starting GPA or the target. The target's plan updates while it is typed. */
export function FigureSheet({ kind, onClose }: { kind: FigureKind; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { scale, [kind]: figure } = useGpa().record;
  const schema = createFigureSchema(scale, GPA_DECIMALS[kind]);

  async function saveFigure(fields: FigureFields): Promise<void> {
    await editGpa({ type: 'update_settings', settings: { [kind]: { ...fields, scale } } });
    onClose();
  }

  const { form, submit, discardDraft } = useDraftForm({
    draftName: `gpa-${kind}`,
    schema,
    defaultValues: {
      gpa: figure && haveSameMaximum(figure.scale, scale) ? formatGpa(figure.gpa) : '',
      credits: figure ? String(figure.credits) : '',
    },
    onSubmit: saveFigure,
  });
  const typedFigure = schema.safeParse(useWatch({ control: form.control })).data;

  function removeFigure(): void {
    discardDraft();
    void saveFigure(REMOVAL);
  }

  return (
    <Sheet title={t(`gpa.${kind}.title`)} subtitle={t(`gpa.${kind}.hint`)} onClose={onClose}>
      <View className="flex-row gap-3">
        <FormTextField
          control={form.control}
          name="gpa"
          label={t('gpa.outOf', { maximum: formatScaleMaximum(scale) })}
          keyboardType="decimal-pad"
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('credits')}
          className="flex-1"
        />
        <FormTextField
          control={form.control}
          name="credits"
          label={t(`gpa.${kind}.credits`)}
          keyboardType="decimal-pad"
          returnKeyType="done"
          onSubmitEditing={submit}
          className="flex-1"
        />
      </View>
      {kind === 'target' && typedFigure && <PlanNotice target={typedFigure} />}
      <View className="flex-row gap-3">
        {figure && <Button variant="danger" label={t('gpa.remove')} onPress={removeFigure} className="flex-1" />}
        <Button label={t('common.save')} onPress={submit} className="flex-1" />
      </View>
    </Sheet>
  );
}
