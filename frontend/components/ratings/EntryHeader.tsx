import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Entry } from '../../services/ratings/entries';
import { formatShortName } from '../../services/ratings/labels';
import { Header } from '../ui/Header';
import { Text } from '../ui/Text';
import { EntryActions } from './EntryActions';

/** On a narrower screen the buttons leave less room than one long word needs. */
const MIN_NAME_SCREEN_WIDTH = 360;

/** The header of a detail screen, which can repeat the entry's name beside its buttons. */
export function EntryHeader({ entry, showsName }: { entry: Entry; showsName: boolean }): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <Header actions={<EntryActions entry={entry} />}>
      {showsName && width >= MIN_NAME_SCREEN_WIDTH && (
        <Text variant="caption" weight="semibold" numberOfLines={2} maxFontSizeMultiplier={1.1}>
          {formatShortName(entry)}
        </Text>
      )}
    </Header>
  );
}
