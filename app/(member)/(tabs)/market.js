import { useState } from 'react';
import ChipGroup from '../../../src/components/ChipGroup';
import ClassifiedFeed from '../../../src/components/classifieds/ClassifiedFeed';
import PriceOverview from '../../../src/components/prices/PriceOverview';
import Screen from '../../../src/components/Screen';
import TabHeader from '../../../src/components/TabHeader';
import { useProfile } from '../../../src/hooks/useProfile';

const SECTIONS = [
  { value: 'classifieds', label: 'Classifieds' },
  { value: 'prices', label: 'Prices' },
];

export default function MarketScreen() {
  const { isVerified } = useProfile();
  // A pending member can read prices, but not yet the feed.
  const [section, setSection] = useState(isVerified ? 'classifieds' : 'prices');
  const sectionChips = (
    <ChipGroup label="Market section" options={SECTIONS} value={section} onChange={setSection} />
  );

  return (
    <Screen header={<TabHeader title="Market" actions={sectionChips} />}>
      {section === 'classifieds' ? <ClassifiedFeed /> : <PriceOverview />}
    </Screen>
  );
}
