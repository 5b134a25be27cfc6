import { fireEvent, screen } from '@testing-library/react-native';

import { MAX_NODE_COUNT, measureTopScreen } from '../../../../../test/measureScreen';
import { pressButton, runTimers, simulateEvent } from '../../../../../test/renderApp';
import { renderActivity } from '../../__tests__/activityHelpers';
import { getRowLabels } from './getRowLabels';

/** The tallest iPhone. The list extends under the navigation bar. */
const VIEWPORT = { width: 440, height: 956 };
const SCROLL_STEP = 100;
const SCROLL_DISTANCE = 4_000;
const CONTENT_SIZE = { ...VIEWPORT, height: 2 * SCROLL_DISTANCE };

/** Jest has no layout engine, so this returns the frame of each of the list's cells. */
function layOutCells(sections, { rowHeight, headerHeight }) {
  const heights = sections.flatMap(({ data }) => [headerHeight, ...data.map(() => rowHeight), 0]);
  let y = 0;
  return heights.map((height) => ({ x: 0, y: (y += height) - height, width: 0, height }));
}

async function scrollList(offsetY: number, cellHeights) {
  const list = screen.root.findAll((node) => node.props.sections !== undefined)[0];
  const frames = layOutCells(list.props.sections, cellHeights);
  const [scrollView] = list.findAllByType('RCTScrollView');
  await simulateEvent(() => {
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: VIEWPORT } });
    fireEvent(scrollView, 'contentSizeChange', CONTENT_SIZE.width, CONTENT_SIZE.height);
    for (const cell of list.findAll((node) => node.props.onCellLayout !== undefined)) {
      const layout = frames[cell.props.index];
      fireEvent(cell.findAllByType('View')[0], 'layout', { nativeEvent: { layout } });
    }
    fireEvent.scroll(scrollView, {
      timeStamp: Date.now(),
      nativeEvent: {
        contentOffset: { x: 0, y: offsetY },
        contentSize: CONTENT_SIZE,
        layoutMeasurement: VIEWPORT,
      },
    });
  });
  await runTimers(100);
}

it.each([
  ['default', { rowHeight: 56, headerHeight: 50 }],
  ['smallest', { rowHeight: 49, headerHeight: 47 }],
])('mounts at most 500 native nodes while scrolling at the %s text size', async (_, heights) => {
  await renderActivity({ historyDayCount: 120 });
  await pressButton('History');
  const nodeCounts = [];

  for (let offsetY = 0; offsetY <= SCROLL_DISTANCE; offsetY += SCROLL_STEP) {
    await scrollList(offsetY, heights);
    nodeCounts.push(measureTopScreen().nodeCount);
  }

  expect(getRowLabels().length).toBeGreaterThan(VIEWPORT.height / heights.rowHeight);
  expect(Math.max(...nodeCounts)).toBeLessThanOrEqual(MAX_NODE_COUNT);
});
