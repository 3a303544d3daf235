import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';

import MapView from '../../src/services/device/MapView';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');

  function NativeMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="native-map" {...props} />;
  }

  return {
    __esModule: true,
    default: NativeMapView,
    Marker: View,
    Circle: (props) => <View testID="circle" {...props} />,
    Polyline: (props) => <View testID="polyline" {...props} />,
  };
});

const AMES = { latitude: 42, longitude: -93.6, radiusMiles: 50 };
const CLINTON = { latitude: 35, longitude: -78.3, radiusMiles: 50 };
const CIRCLE = { ...AMES, id: 'radius', strokeColor: 'green', fillColor: 'white' };

function buildMarker(fields) {
  return {
    ...AMES,
    id: 'a',
    accessibilityLabel: '2,400 head',
    content: <Text>2,400</Text>,
    onPress: jest.fn(),
    ...fields,
  };
}

function createMap(props) {
  return <MapView accessibilityLabel="Map" area={AMES} {...props} />;
}

function renderReadyMap(props) {
  render(createMap(props));
  fireEvent(screen.getByLabelText('Map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });
  fireEvent(screen.getByTestId('native-map'), 'mapReady');
  mockAnimateToRegion.mockClear();
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('MapView', () => {
  it('reports a viewport as soon as the map is ready', () => {
    const onRegionChange = jest.fn();

    renderReadyMap({ onRegionChange });

    expect(onRegionChange.mock.lastCall[0].zoom).toBeCloseTo(8, 1);
  });

  it('reports the bounds after a move', () => {
    const onRegionChange = jest.fn();
    renderReadyMap({ onRegionChange });

    fireEvent(screen.getByTestId('native-map'), 'regionChangeComplete', {
      latitude: 40,
      longitude: -90,
      latitudeDelta: 4,
      longitudeDelta: 2,
    });

    expect(onRegionChange.mock.lastCall[0].bounds).toEqual({
      north: 42,
      south: 38,
      east: -89,
      west: -91,
    });
  });

  it('moves when the area changes', () => {
    renderReadyMap();

    screen.rerender(createMap({ area: CLINTON }));

    expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 35, longitude: -78.3 });
  });

  it('stays in place when an equal area is passed again', () => {
    renderReadyMap();

    screen.rerender(createMap({ area: { ...AMES } }));

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it('moves on fitArea', () => {
    const ref = createRef();
    renderReadyMap({ ref });

    ref.current.fitArea(CLINTON);

    expect(mockAnimateToRegion.mock.lastCall[0]).toMatchObject({ latitude: 35, longitude: -78.3 });
  });

  it('exposes a marker as a labelled button', () => {
    const marker = buildMarker();
    renderReadyMap({ markers: [marker] });

    fireEvent.press(screen.getByRole('button', { name: '2,400 head' }));

    expect(marker.onPress).toHaveBeenCalledTimes(1);
  });

  it('stops tracking view changes after a marker is drawn', () => {
    renderReadyMap({ markers: [buildMarker()] });

    act(() => jest.advanceTimersByTime(500));

    expect(screen.getByRole('button')).toHaveProp('tracksViewChanges', false);
  });

  it('redraws a marker that becomes selected', () => {
    renderReadyMap({ markers: [buildMarker()] });
    act(() => jest.advanceTimersByTime(500));

    screen.rerender(createMap({ markers: [buildMarker({ isSelected: true })] }));

    expect(screen.getByRole('button')).toHaveProp('tracksViewChanges', true);
  });

  it.each([
    ['press', 1],
    ['marker-press', 0],
  ])('on the native action %s, calls onPress %i times', (action, expectedCallCount) => {
    const onPress = jest.fn();
    renderReadyMap({ onPress });

    fireEvent.press(screen.getByTestId('native-map'), { nativeEvent: { action } });

    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });

  it("converts a circle's radius to meters", () => {
    renderReadyMap({ circles: [CIRCLE] });

    expect(screen.getByTestId('circle').props.radius).toBeCloseTo(80_467.2);
  });

  it('outlines a dashed circle with a dashed polyline', () => {
    renderReadyMap({ circles: [{ ...CIRCLE, isDashed: true }] });

    expect(screen.getByTestId('polyline')).toHaveProp('lineDashPattern', [6, 6]);
  });

  it('ignores touches when it is not interactive', () => {
    render(createMap({ isInteractive: false }));

    expect(screen.getByLabelText('Map')).toHaveStyle({ pointerEvents: 'none' });
  });
});
