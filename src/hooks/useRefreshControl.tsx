import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { showErrorToast } from '../components/overlays/toast';
import { usePalette } from '../theme';
import { useContentInsets } from './useContentInsets';

/** The `refreshControl` of a list that scrolls under the floating header. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const palette = usePalette();
  const { paddingTop } = useContentInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }

  const handleRefresh = async (): Promise<void> => {
    setIsRefreshing(true);
    await onRefresh().catch(showErrorToast);
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      progressViewOffset={paddingTop}
      tintColor={palette.textMuted}
      colors={[palette.text]}
      progressBackgroundColor={palette.card}
    />
  );
}
