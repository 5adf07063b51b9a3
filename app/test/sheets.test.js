import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { Button } from '../src/components/common/Button';
import { ButtonArea } from '../src/components/common/ButtonArea';
import { Sheet } from '../src/components/common/Sheet';
import { TapGuard } from '../src/components/common/TapGuard';
import { Providers } from '../src/Providers';

const isCovered = () => screen.UNSAFE_getByType(TapGuard).children.length > 0;
const waitASecond = () => act(async () => jest.advanceTimersByTime(1000));

/** Lays out the sheet's content at a height, with its button at `y`. */
function layOut({ height, y }) {
  View.prototype.measureLayout.mockImplementation((area, report) => report(0, y));
  const [content] = screen.UNSAFE_getByType(ButtonArea).children;
  return fireEventAsync(content, 'layout', { nativeEvent: { layout: { height } } });
}

test('a button takes no tap for a moment after its sheet has grown and lifted it', async () => {
  jest.useFakeTimers();
  await renderAsync(
    <Providers>
      <Sheet title="Needs your decision">
        <Button label="Reapply" />
      </Sheet>
    </Providers>,
  );
  await layOut({ height: 200, y: 100 });
  await waitASecond();

  // What comes above it leaves it where it is on the screen.
  await layOut({ height: 300, y: 200 });
  expect(isCovered()).toBe(false);
  await layOut({ height: 500, y: 200 });
  expect(isCovered()).toBe(true);
  await waitASecond();
  expect(isCovered()).toBe(false);
  await screen.unmountAsync();
});
