import findLastIndex from 'lodash/findLastIndex';
import { useState } from 'react';
import Card from '../Card';
import Text from '../Text';
import MonthStepper from './MonthStepper';
import TrendChart from './TrendChart';

const TITLE = '12-month trend';

/** Starts at the latest month with an average. */
export default function TrendCard({ trend }) {
  const [chosenIndex, setChosenIndex] = useState(null);
  const latestIndex = findLastIndex(trend, ({ averageCents }) => averageCents !== null);

  if (latestIndex === -1) {
    return (
      <Card title={TITLE}>
        <Text variant="caption">The trend starts once a single month has 3 reporters.</Text>
      </Card>
    );
  }

  const selectedIndex = chosenIndex ?? latestIndex;

  return (
    <Card title={TITLE}>
      <TrendChart trend={trend} selectedIndex={selectedIndex} onSelect={setChosenIndex} />
      <MonthStepper trend={trend} selectedIndex={selectedIndex} onSelect={setChosenIndex} />
      <Text variant="caption">Months with fewer than 3 reporters are left blank.</Text>
    </Card>
  );
}
