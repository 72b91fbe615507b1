import { useMutation } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { useIsReadOnly } from '../../hooks/account/useIsReadOnly';
import { Button } from '../ui/Button';

export type DecisionChoice = Pick<ComponentProps<typeof Button>, 'label' | 'variant' | 'icon'> & {
  run: () => Promise<unknown>;
};

/** A wrapping row of buttons, of which one runs at a time. */
export function DecisionButtons({ choices }: { choices: DecisionChoice[] }): ReactElement {
  const isReadOnly = useIsReadOnly();
  const { mutate, isPending, variables } = useMutation({ mutationFn: (choice: DecisionChoice) => choice.run() });

  return (
    <View className="flex-row flex-wrap gap-2">
      {choices.map((choice) => {
        const isRunning = isPending && variables.label === choice.label;
        return (
          <Button
            key={choice.label}
            label={choice.label}
            icon={choice.icon}
            variant={choice.variant}
            isCompact
            isLoading={isRunning}
            isDisabled={isReadOnly || (isPending && !isRunning)}
            className={choice.variant === 'link' ? '-mb-2 w-full' : 'min-w-[48%] max-w-full grow'}
            onPress={() => {
              void selectionAsync();
              mutate(choice);
            }}
          />
        );
      })}
    </View>
  );
}
