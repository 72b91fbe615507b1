import { useSelector } from '@legendapp/state/react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { menu$ } from '../../stores/overlays';
import { Icon } from '../ui/Icon';
import { SettingsRow } from '../ui/SettingsRow';
import { Sheet } from '../ui/Sheet';

export function MenuHost(): ReactElement | null {
  const menu = useSelector(() => menu$.get());
  if (!menu) return null;
  return (
    <Sheet key={menu.title} title={menu.title} subtitle={menu.subtitle} onClose={() => menu$.set(undefined)}>
      <View>
        {menu.actions.map((action, index) => (
          <SettingsRow
            key={index}
            icon={action.icon}
            label={action.label}
            tone={action.isDestructive ? 'danger' : 'foreground'}
            trailing={action.isSelected ? <Icon name="checkmark" tone="link" /> : null}
            onPress={() => {
              menu$.set(undefined);
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
