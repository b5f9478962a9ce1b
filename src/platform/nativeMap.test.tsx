import { render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { makeMutable } from 'react-native-reanimated';

import { computeBounds, createUniformPadding } from '@/utils/mercator';

import type { MapViewProps } from './map';
import { nativeMap } from './nativeMap';

const mockMarkerCommands = { setCoordinates: jest.fn(), redraw: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  function Marker({ ref, children }: { ref: unknown; children: unknown }) {
    useImperativeHandle(ref, () => mockMarkerCommands);
    return children;
  }
  return { __esModule: true, default: 'MapView', Marker };
});

const START = { lat: 48.1, lon: 11.5 };
const CONTENT = <Text>Marker</Text>;

function renderMap(props: Partial<MapViewProps>) {
  const frameProps = { bounds: computeBounds([START], 100), padding: createUniformPadding(0), isInteractive: true };
  return render(<nativeMap.MapView {...frameProps} {...props} />);
}

test('the content of a marker keeps a native view of its full size', async () => {
  await renderMap({ markers: [{ position: START, content: CONTENT }] });

  expect(screen.getByText('Marker').parent).toHaveProp('collapsable', false);
});

test('the moving marker is redrawn at each position', async () => {
  const position = makeMutable(START);
  await renderMap({ movingMarker: { position, content: CONTENT } });

  position.set({ lat: 48.2, lon: 11.6 });

  const { setCoordinates, redraw } = mockMarkerCommands;
  await waitFor(() => expect(setCoordinates).toHaveBeenLastCalledWith({ latitude: 48.2, longitude: 11.6 }));
  expect(redraw).toHaveBeenCalledTimes(setCoordinates.mock.calls.length);
});
