import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollScreen } from '../../components/layout/ScrollScreen';

type Props = Omit<ComponentProps<typeof ScrollScreen>, 'title' | 'onBack'>;

/** The frame that every state of Filing Result shares. */
export function FilingLayout(props: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollScreen {...props} title="Filing result" onBack={navigation.goBack} />
  );
}
