import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { runAsStudent } from '../../services/account/access';
import { Icon } from '../ui/Icon';
import { Illustration } from '../ui/Illustration';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const STARTERS = [
  { key: 'explain', icon: 'bulb-outline' },
  { key: 'plan', icon: 'calendar-outline' },
  { key: 'write', icon: 'mail-outline' },
] as const;

/** The assistant's illustration and headline, above what the user does next. */
export function Welcome({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow justify-center px-5 pb-6"
    >
      <Illustration icon="sparkles" size={100} />
      <Text variant="heading" role="heading" align="center" className="mt-3">
        {t('assistant.welcome')}
      </Text>
      <Text tone="muted" align="center" className="mb-7">
        {t('assistant.disclaimer')}
      </Text>
      {children}
    </ScrollView>
  );
}

export function StarterQuestions({ onAsk }: { onAsk: (question: string) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2.5">
      {STARTERS.map(({ key, icon }) => {
        const question = t(`assistant.starters.${key}`);
        return (
          <Touchable
            key={key}
            aria-label={question}
            onPress={() => runAsStudent(() => onAsk(question))}
            className="min-h-[52px] flex-row items-center gap-3 rounded-3xl border border-outline px-4 py-2"
          >
            <Icon name={icon} tone="link" />
            <Text className="flex-1">{question}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}
