import type { Client } from '@curbnote/common';
import { memo, type ReactElement } from 'react';
import { BAR_MAX_FONT_SCALE } from '../../theme';
import { capitalizeText } from '../../utils/capitalizeText';
import { ListRow } from '../layout/ListRow';
import { AppText } from '../primitives/AppText';
import { formatClientSummary } from './formatClientSummary';

/** In screen heights. Small, since a new query can replace every mounted row. */
export const CLIENT_LIST_WINDOW_SIZE = 5;

type Props = {
  client: Client;
  /** Formatted by the list, so a clock tick re-renders only the rows whose text changes. */
  timeSinceUpdate: string;
  onPress: (client: Client) => void;
};

export const ClientRow = memo(function ClientRowContent({
  client,
  timeSinceUpdate,
  onPress,
}: Props): ReactElement {
  return (
    <ListRow
      title={client.name}
      subtitle={formatClientSummary(client)}
      accessory={
        <AppText
          aria-label={`Updated ${timeSinceUpdate}`}
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {capitalizeText(timeSinceUpdate)}
        </AppText>
      }
      onPress={() => onPress(client)}
    />
  );
});
