import { fireEvent, render, screen } from '@testing-library/react-native';

import { DialogScrollView } from './DialogScrollView';

async function renderScrollView({ viewportHeight, contentHeight }) {
  await render(<DialogScrollView />);
  const scrollView = screen.getByTestId('dialog-scroll-view');
  await fireEvent(scrollView, 'layout', {
    nativeEvent: { layout: { height: viewportHeight } },
  });
  await fireEvent(scrollView, 'contentSizeChange', 320, contentHeight);
}

it('shows a divider below content that overflows', async () => {
  await renderScrollView({ viewportHeight: 400, contentHeight: 500 });

  expect(screen.getByTestId('overflow-divider')).toBeOnTheScreen();
});

it('shows no divider when the heights differ only by rounding', async () => {
  await renderScrollView({ viewportHeight: 400, contentHeight: 400.33 });

  expect(screen.queryByTestId('overflow-divider')).toBeNull();
});
