import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { TextField } from '../../../src/components/forms/TextField';
import { ListRow } from '../../../src/components/layout/ListRow';
import { AppText } from '../../../src/components/primitives/AppText';

test.each([
  [1, 1],
  [1.6, 2],
])('at font scale %d, a row’s title has %d line(s)', (fontScale, lineCount) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

  render(<ListRow title="Camille Fontaine" onPress={jest.fn()} />);

  expect(screen.getByText('Camille Fontaine')).toHaveProp(
    'numberOfLines',
    lineCount,
  );
});

test('text scales up to 200%', () => {
  render(<AppText>Budget</AppText>);

  expect(screen.getByText('Budget')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('a field scales up to 200%', () => {
  render(<TextField label="Value" />);

  expect(screen.getByLabelText('Value')).toHaveProp('maxFontSizeMultiplier', 2);
});
