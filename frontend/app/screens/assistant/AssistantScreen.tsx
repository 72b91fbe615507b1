import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AssistantHeader } from '../../../components/assistant/AssistantHeader';
import { Consent } from '../../../components/assistant/Consent';
import { Conversation } from '../../../components/assistant/Conversation';
import { StarterQuestions, Welcome } from '../../../components/assistant/Welcome';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { TabHeader } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { useTurns } from '../../../hooks/assistant/queries';
import { useServerConfig } from '../../../hooks/useServerConfig';
import { openSignIn } from '../../../services/account/access';
import { useUser } from '../../../stores/session';

function Unavailable({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={header}>
      <EmptyState
        icon="moon"
        title={t('assistant.unavailableTitle')}
        message={t('assistant.errors.assistant_unavailable')}
      />
    </Screen>
  );
}

function GuestAssistant({ isAvailable }: { isAvailable: boolean }): ReactElement {
  const { t } = useTranslation();
  const header = <TabHeader title={t('common.tabs.assistant')} />;
  const signInAndReturn = (): void => openSignIn(() => undefined);
  if (!isAvailable) return <Unavailable header={header} />;
  return (
    <Screen header={header} footer={<Button label={t('assistant.signIn')} onPress={signInAndReturn} />}>
      <Welcome>
        <StarterQuestions onAsk={signInAndReturn} />
      </Welcome>
    </Screen>
  );
}

function StudentAssistant({ isAvailable, hasConsent }: { isAvailable: boolean; hasConsent: boolean }): ReactElement {
  const history = useTurns();
  const header = (
    <AssistantHeader hasHistory={Boolean(history.data?.length)} hasConsent={hasConsent} hasQuota={isAvailable} />
  );
  if (!isAvailable) return <Unavailable header={header} />;
  return hasConsent ? <Conversation header={header} /> : <Consent header={header} />;
}

export function AssistantScreen(): ReactElement {
  const user = useUser();
  const isAvailable = useServerConfig().data?.hasAssistant ?? true;
  if (!user) return <GuestAssistant isAvailable={isAvailable} />;
  return <StudentAssistant key={user.id} isAvailable={isAvailable} hasConsent={user.hasAssistantConsent} />;
}
