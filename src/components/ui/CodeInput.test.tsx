import { fireEvent, render, screen } from '@testing-library/react-native';

import { CodeInput } from './CodeInput';

it('extracts the code from a pasted message', () => {
  const onChangeText = jest.fn();
  render(<CodeInput label="Code" value="" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Code'), 'Your code is 123 456. It lasts 5 minutes.');

  expect(onChangeText).toHaveBeenCalledWith('123456');
});
