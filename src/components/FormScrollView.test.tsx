import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { FormScrollView } from './FormScrollView';

async function setLayout(testId: string, y: number, height: number) {
  await fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: { y, height } } });
}

beforeEach(async () => {
  jest.clearAllMocks();
  await render(<FormScrollView header={null} form={null} bottomInset={0} />);
  await setLayout('form-scroll-view', 0, 800);
  await setLayout('form', 400, 150);
});

test('nothing scrolls while the keyboard is closed', () => {
  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test("the form's bottom edge scrolls above the keyboard", async () => {
  await setLayout('form-scroll-view', 0, 450);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 112 });
});

test('a form taller than the remaining space shows its top', async () => {
  await setLayout('form-scroll-view', 0, 100);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 400 });
});

test('a hidden page is not taken for an open keyboard', async () => {
  await setLayout('form-scroll-view', 0, 0);

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});

test('a tap reaches a button while the keyboard is open', () => {
  expect(screen.getByTestId('form-scroll-view')).toHaveProp('keyboardShouldPersistTaps', 'handled');
});
