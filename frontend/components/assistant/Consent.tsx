import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import { updateProfile } from '../../services/account/profile';
import { FactRow } from '../profile/FactRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Welcome } from './Welcome';

/** Asks the user to agree to their questions being sent to OpenAI. */
export function Consent({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const consent = useMutation({ mutationFn: () => updateProfile({ hasAssistantConsent: true }) });
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('assistant.consent.agree')}
          onPress={consent.mutate}
          isLoading={consent.isPending}
          isDisabled={isReadOnly}
        />
      }
    >
      <Welcome>
        <Card isAccent className="pb-2">
          <Text variant="label" role="heading">
            {t('assistant.consent.title')}
          </Text>
          <FactRow icon="paper-plane-outline" text={t('assistant.consent.sent')} />
          <FactRow icon="shield-checkmark-outline" text={t('assistant.consent.notSent')} />
          <FactRow icon="time-outline" text={t('assistant.consent.retention')} />
          <Button
            variant="link"
            label={t('account.privacy')}
            onPress={() => navigation.navigate('Privacy')}
            className="-mt-1"
          />
        </Card>
      </Welcome>
    </Screen>
  );
}
