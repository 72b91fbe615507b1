import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DecisionList } from '../../../components/moderation/DecisionList';
import { ModeratorsOnly } from '../../../components/moderation/ModeratorsOnly';
import { QueueList } from '../../../components/moderation/QueueList';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { useDecisions, useQueue } from '../../../hooks/moderation/queries';
import { useUser } from '../../../stores/session';

const SECTIONS = ['reports', 'entries', 'corrections', 'log'] as const;

function ModerationSections({ header }: { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('reports');
  const [onlySuspensions, setOnlySuspensions] = useState(false);
  const queueSection = section === 'log' ? undefined : section;
  const queue = useQueue(queueSection);
  const log = useDecisions({ onlySuspensions, isEnabled: section === 'log' });
  const options = SECTIONS.map((value) => ({ value, label: t(`moderation.sections.${value}`) }));

  return (
    <Screen header={header} savedAt={(queueSection ? queue : log).dataUpdatedAt}>
      <View className="px-5 pb-3 pt-1">
        <SegmentedControl label={t('moderation.title')} options={options} value={section} onChange={setSection} />
      </View>
      {queueSection ? (
        <QueueList key={queueSection} section={queueSection} query={queue} />
      ) : (
        <DecisionList query={log} onlySuspensions={onlySuspensions} onFilterChange={setOnlySuspensions} />
      )}
    </Screen>
  );
}

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const header = <Header title={t('moderation.title')} />;
  if (user?.role === 'moderator' && user.status === 'active') return <ModerationSections header={header} />;

  return (
    <Screen header={header}>
      <ModeratorsOnly />
    </Screen>
  );
}
