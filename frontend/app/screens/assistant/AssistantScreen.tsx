import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AssistantHeader } from '../../../components/assistant/AssistantHeader';
import { Consent } from '../../../components/assistant/Consent';
import { Conversation, type ConversationProps } from '../../../components/assistant/Conversation';
import { StarterQuestions, Welcome } from '../../../components/assistant/Welcome';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { TabHeader } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { useTurns } from '../../../hooks/assistant/queries';
import { useServerConfig } from '../../../hooks/useServerConfig';
import { openSignIn } from '../../../services/account/access';
import { useUser } from '../../../stores/session';

function Unavailable({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={header}>
      <EmptyState
        icon="moon"
        title={t('assistant.unavailableTitle')}
        message={t('assistant.errors.assistant_unavailable')}
      />
    </ScrollScreen>
  );
}

type GuestAssistantProps = { isAvailable: boolean; onAskStarter: (starter: string) => void };

function GuestAssistant({ isAvailable, onAskStarter }: GuestAssistantProps): ReactElement {
  const { t } = useTranslation();
  const header = <TabHeader title={t('common.tabs.assistant')} />;
  const signInAndReturn = (): void => openSignIn(() => undefined);
  if (!isAvailable) return <Unavailable header={header} />;
  return (
    <Screen header={header} footer={<Button label={t('assistant.signIn')} onPress={signInAndReturn} />}>
      <Welcome>
        <StarterQuestions onAsk={onAskStarter} />
      </Welcome>
    </Screen>
  );
}

type StudentAssistantProps = Omit<ConversationProps, 'header'> & { isAvailable: boolean; hasConsent: boolean };

function StudentAssistant({ isAvailable, hasConsent, ...starterProps }: StudentAssistantProps): ReactElement {
  const history = useTurns();
  const header = (
    <AssistantHeader hasHistory={Boolean(history.data?.length)} hasConsent={hasConsent} hasQuota={isAvailable} />
  );
  if (!isAvailable) return <Unavailable header={header} />;
  return hasConsent ? <Conversation header={header} {...starterProps} /> : <Consent header={header} />;
}

export function AssistantScreen(): ReactElement {
  const user = useUser();
  const isAvailable = useServerConfig().data?.hasAssistant ?? true;
  const [starter, setStarter] = useState<string>();
  if (!user) return <GuestAssistant isAvailable={isAvailable} onAskStarter={setStarter} />;
  return (
    <StudentAssistant
      key={user.id}
      isAvailable={isAvailable}
      hasConsent={user.hasAssistantConsent}
      starter={starter}
      onChangeStarter={setStarter}
    />
  );
}
