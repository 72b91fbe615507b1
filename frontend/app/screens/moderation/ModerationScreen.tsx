import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DecisionList } from '../../../components/moderation/DecisionList';
import { ModeratorGate } from '../../../components/moderation/ModeratorGate';
import { QueueList } from '../../../components/moderation/QueueList';
import { Header } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';

const SECTIONS = ['reports', 'entries', 'corrections', 'log'] as const;

export function ModerationScreen(): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('reports');
  const options = SECTIONS.map((value) => ({ value, label: t(`moderation.sections.${value}`) }));

  return (
    <Screen header={<Header title={t('moderation.title')} />}>
      <ModeratorGate>
        <View className="px-5 pb-3 pt-1">
          <SegmentedControl label={t('moderation.title')} options={options} value={section} onChange={setSection} />
        </View>
        {section === 'log' ? <DecisionList /> : <QueueList key={section} section={section} />}
      </ModeratorGate>
    </Screen>
  );
}
