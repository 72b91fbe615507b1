import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReportForm } from '../../hooks/moderation/useReportForm';
import { limits } from '../../services/api/limits.gen';
import { reportReasonValues } from '../../services/api/schema.gen';
import type { Schemas } from '../../services/api/types';
import type { ReportTarget } from '../../stores/moderation/reportSheet';
import { useIsOffline } from '../../stores/network';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FormTextField } from '../ui/TextField';
import { Touchable } from '../ui/Touchable';
import { REASON_ICONS } from './icons';

const NOTE_STYLE = { minHeight: 72 };

type ReasonOptionProps = { reason: Schemas['ReportReason']; isSelected: boolean; onPress: () => void };

function ReasonOption({ reason, isSelected, onPress }: ReasonOptionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`moderation.reasons.${reason}`)}
      onPress={onPress}
      className="min-h-[58px] flex-row items-center gap-3 border-b border-outline py-1.5"
    >
      <Icon name={REASON_ICONS[reason]} size={22} tone={isSelected ? 'link' : 'foreground'} />
      <View className="flex-1">
        <Text weight="medium">{t(`moderation.reasons.${reason}`)}</Text>
        <Text variant="caption" tone="muted">
          {t(`moderation.reasonHints.${reason}`)}
        </Text>
      </View>
      <Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} size={22} tone={isSelected ? 'link' : 'muted'} />
    </Touchable>
  );
}

export function ReportFields({ target, onClose }: { target: ReportTarget; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { form, submit } = useReportForm(target, onClose);
  const { errors, isSubmitting } = form.formState;

  return (
    <>
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <Field error={fieldState.error?.message} className="-mt-2">
            <View role="radiogroup" aria-label={t('moderation.report.reason')}>
              {reportReasonValues.map((reason) => (
                <ReasonOption
                  key={reason}
                  reason={reason}
                  isSelected={field.value === reason}
                  onPress={() => field.onChange(reason)}
                />
              ))}
            </View>
          </Field>
        )}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t('common.optionalLabel', { label: t('moderation.report.note') })}
        characterLimit={limits.ReportRequest.note.maxLength}
        multiline
        style={NOTE_STYLE}
      />
      <Field error={errors.root?.message}>
        <Button
          label={t(isOffline ? 'common.offline' : 'moderation.report.send')}
          isDisabled={isOffline}
          isLoading={isSubmitting}
          onPress={submit}
        />
      </Field>
    </>
  );
}
